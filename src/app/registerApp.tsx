import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { startDeviceStateTracking } from "../lib/network";
import { reportError } from "../lib/reportError";
import type { Services } from "../services";
import { AppRoot } from "./AppRoot";

/** `overlay` is rendered beside the navigator, inside the theme. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  preventAutoHideAsync().catch(reportError);
  startDeviceStateTracking();
  registerRootComponent(() => <AppRoot services={services} overlay={overlay} />);
}
