import type { ComponentType } from "react";
import type { Backend } from "./backend/Backend";
import type { FileServices } from "./files/FileServices";
import type { LiveClassServices } from "./live-class/LiveClassServices";
import type { PaymentServices } from "./payments/PaymentServices";
import type { PlaybackServices } from "./playback/PlaybackServices";
import type { PushServices } from "./push/PushServices";

export interface DatePickerProps {
  label: string;
  mode: "date" | "time";
  value: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Text files of the signed-in account, for values too large for AsyncStorage. */
export interface DocumentStore {
  read(name: string): Promise<string | null>;
  /** An interrupted write never leaves a partial document. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  /** Reports links opened while the app runs, and returns the function that stops reporting. */
  subscribe(onUrl: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** The system share sheet. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareTextFile(file: { fileName: string; mime: string; text: string }): Promise<void>;
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
}

export interface DeviceServices {
  /** Shown while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  documentStore: DocumentStore;
  links: Links;
  sharing: Sharing;
  /** `portrait` is the app's default; a screen that changes it restores it. */
  lockOrientation: (orientation: "portrait" | "landscape") => Promise<void>;
}

/** Everything outside the app's own code. An entry point builds it and hands it in. */
export type Services = Backend &
  DeviceServices &
  FileServices &
  LiveClassServices &
  PaymentServices &
  PlaybackServices &
  PushServices;
