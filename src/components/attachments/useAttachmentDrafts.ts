import { AppError } from "@tarang/domain/common";
import { isPdf, type Attachment, type FileKind } from "@tarang/domain/files";
import { sumBy } from "es-toolkit/math/sumBy";
import { omit } from "es-toolkit/object/omit";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useRef, useState } from "react";
import { Store, useStore } from "../../lib/store";
import { showErrorToast } from "../../lib/toast";
import { useServices } from "../../services";
import type { ImageEdit, ImageSource, PickedFile } from "../../services/files/FileServices";
import { createAttachment } from "./uploads";
import { useImagePermission } from "./useImagePermission";

export type AttachmentSource = ImageSource | "pdf";

interface DraftOptions {
  kind: FileKind;
  maxCount: number;
  accept: "images" | "imagesAndPdfs" | "imagesOrOnePdf";
  /** Files that are already uploaded, when a saved document is edited. */
  initialAttachments?: Attachment[];
}

interface Draft {
  /** Stays the same through an edit, which gives the attachment a new `fileKey`. */
  id: string;
  attachment: Attachment;
  isUploaded: boolean;
  /** Each edit starts again from the picked image, so that quality is lost only once. */
  original?: { image: PickedFile; edits: ImageEdit[] };
}

export type AttachmentDrafts = ReturnType<typeof useAttachmentDrafts>;

function toUploadedDraft(attachment: Attachment): Draft {
  return { id: attachment.fileKey, attachment, isUploaded: true };
}

function listSources({ accept, maxCount }: DraftOptions, files: Attachment[]): AttachmentSource[] {
  const isPdfAlone = accept === "imagesOrOnePdf";
  if (files.length >= maxCount || (isPdfAlone && files.some(isPdf))) return [];
  const isPdfAllowed = accept === "imagesAndPdfs" || (isPdfAlone && files.length === 0);
  return isPdfAllowed ? ["camera", "gallery", "pdf"] : ["camera", "gallery"];
}

/** The saved document may come from the cache at first, so untouched drafts follow its files. */
function useDraftStore(savedAttachments: Attachment[]): Store<Draft[]> {
  const [store] = useState(() => new Store(savedAttachments.map(toUploadedDraft)));
  const previous = useRef(savedAttachments);
  useEffect(() => {
    if (isEqual(previous.current, savedAttachments)) return;
    const isUntouched = isEqual(store.get(), previous.current.map(toUploadedDraft));
    previous.current = savedAttachments;
    if (isUntouched) store.set(savedAttachments.map(toUploadedDraft));
  }, [store, savedAttachments]);
  return store;
}

/** The files of a form or a composer, from picking to uploading. A failed upload keeps them all. */
export function useAttachmentDrafts(options: DraftOptions) {
  const { kind, maxCount, accept, initialAttachments = [] } = options;
  const services = useServices();
  const { filePicker, fileCache, mediaStore, compressImage } = services;
  const requestPermission = useImagePermission();
  // The asynchronous steps below read the current drafts, not those of their render.
  const store = useDraftStore(initialAttachments);
  const [preparingCount, setPreparingCount] = useState(0);
  const [progress, setProgress] = useState<number | null>(null);
  const [failedFileKey, setFailedFileKey] = useState<string | null>(null);
  const drafts = useStore(store);
  const attachments = drafts.map((draft) => draft.attachment);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const listAttachments = () => store.get().map((draft) => draft.attachment);
  const findIndex = (fileKey: string) =>
    store.get().findIndex((draft) => draft.attachment.fileKey === fileKey);
  const replaceDraft = (fileKey: string, next: Draft) =>
    store.set(store.get().map((draft) => (draft.attachment.fileKey === fileKey ? next : draft)));

  async function prepare(run: () => Promise<void>): Promise<void> {
    setPreparingCount((count) => count + 1);
    await run().catch(showErrorToast);
    setPreparingCount((count) => count - 1);
  }

  async function createImageDraft(image: PickedFile, edits: ImageEdit[] = []): Promise<Draft> {
    const attachment = await createAttachment(
      services,
      image.name,
      await compressImage(image, edits),
    );
    return { id: attachment.fileKey, attachment, isUploaded: false, original: { image, edits } };
  }

  /** A file that is refused shows its reason, and the others are still added. */
  function addFiles<T>(files: T[], createDraft: (file: T) => Promise<Draft>): Promise<void> {
    return prepare(async () => {
      for (const file of files) {
        if (store.get().length >= maxCount) throw new AppError("tooManyFiles", { limit: maxCount });
        const draft = await createDraft(file).catch(showErrorToast);
        if (draft) store.set([...store.get(), draft]);
      }
    });
  }

  async function pickFiles(source: AttachmentSource): Promise<void> {
    const freeCount = maxCount - store.get().length;
    if (source === "pdf") {
      const files = await filePicker.pickPdfs(accept === "imagesAndPdfs" && freeCount > 1);
      await addFiles(files, async (file) => {
        const attachment = await createAttachment(services, file.name, file);
        return { id: attachment.fileKey, attachment, isUploaded: false };
      });
    } else if (await requestPermission(source)) {
      await addFiles(await filePicker.pickImages(source, freeCount), createImageDraft);
    }
  }

  async function editImage(fileKey: string, edit: ImageEdit): Promise<void> {
    const draft = store.get()[findIndex(fileKey)];
    if (!draft) return;
    const { image, edits } = draft.original ?? {
      image: { uri: await mediaStore.load(fileKey), name: draft.attachment.name },
      edits: [],
    };
    replaceDraft(fileKey, { ...(await createImageDraft(image, [...edits, edit])), id: draft.id });
  }

  /** Rejects if the form was discarded meanwhile, so that the save which follows does not run. */
  async function uploadAll(): Promise<Attachment[]> {
    const pending = store.get().filter((draft) => !draft.isUploaded);
    const totalBytes = sumBy(pending, ({ attachment }) => attachment.sizeBytes);
    let sentBytes = 0;
    setFailedFileKey(null);
    try {
      for (const draft of pending) {
        const { fileKey, sizeBytes } = draft.attachment;
        const reportProgress = (fraction: number) =>
          setProgress((sentBytes + fraction * sizeBytes) / totalBytes);
        reportProgress(0);
        await mediaStore.upload(draft.attachment, kind, reportProgress).catch((error: unknown) => {
          setFailedFileKey(fileKey);
          throw error;
        });
        if (!isMounted.current) throw new AppError("uploadCancelled");
        replaceDraft(fileKey, { ...draft, isUploaded: true });
        sentBytes += sizeBytes;
      }
    } finally {
      setProgress(null);
    }
    return listAttachments();
  }

  return {
    attachments,
    /** The attachments with stable ids, for a form that keeps its own data about each. */
    items: drafts as Pick<Draft, "id" | "attachment">[],
    maxCount,
    /** Where a further file may come from. Empty when no more fit. */
    sources: listSources(options, attachments),
    /** A picked file is being compressed, and is not in `attachments` yet. */
    isPreparing: preparingCount > 0,
    /** The fraction sent while `uploadAll` runs, and otherwise null. */
    progress,
    /** The file at which the last `uploadAll` stopped. */
    failedFileKey,
    pick: (source: AttachmentSource) => pickFiles(source).catch(showErrorToast),
    /** The file at `uri` may be deleted afterwards, so an edit starts from the cached copy. */
    addImage: (uri: string) =>
      addFiles([{ uri, name: "photo.jpg" }], async (image) =>
        omit(await createImageDraft(image), ["original"]),
      ),
    edit: (fileKey: string, edit: ImageEdit) => prepare(() => editImage(fileKey, edit)),
    move: (fileKey: string, offset: -1 | 1) => {
      const reordered = [...store.get()];
      const index = findIndex(fileKey);
      reordered.splice(index + offset, 0, ...reordered.splice(index, 1));
      store.set(reordered);
    },
    remove: (fileKey: string) =>
      store.set(store.get().filter((draft) => draft.attachment.fileKey !== fileKey)),
    reset: () => store.set([]),
    uploadAll,
    /** Pins the files on the phone for an outbox entry, whose sender calls `uploadPinnedFiles`. */
    pinAll: async (): Promise<Attachment[]> => {
      const pinned = listAttachments();
      await Promise.all(pinned.map(({ fileKey }) => fileCache.setPinned(fileKey, true)));
      return pinned;
    },
  };
}
