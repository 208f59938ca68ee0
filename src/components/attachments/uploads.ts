import {
  assertUploadAllowed,
  MAX_FILE_NAME_LENGTH,
  type Attachment,
  type FileKind,
} from "@tarang/domain/files";
import { useServices, type Services } from "../../services";
import type { LocalFile } from "../../services/files/FileServices";

/** Checks the limits, and puts the file in the cache under the key that its upload will use. */
export async function createAttachment(
  { database, fileCache }: Services,
  name: string,
  { uri, mime, sizeBytes }: LocalFile,
): Promise<Attachment> {
  assertUploadAllowed({ mime, sizeBytes });
  const fileKey = database.createId();
  await fileCache.add(fileKey, uri);
  return { fileKey, name: name.slice(0, MAX_FILE_NAME_LENGTH), mime, sizeBytes };
}

/** Returns a function that compresses and uploads an image that the app made, such as a drawing. */
export function useUploadImage(): (uri: string, kind: FileKind) => Promise<Attachment> {
  const services = useServices();
  return async (uri, kind) => {
    const name = "photo.jpg";
    const image = await services.compressImage({ uri, name }, []);
    const attachment = await createAttachment(services, name, image);
    await services.mediaStore.upload(attachment, kind);
    return attachment;
  };
}

/** For an outbox entry that holds the result of a draft's `pinAll`. Both may be repeated. */
export function usePinnedFiles() {
  const { mediaStore, fileCache } = useServices();
  return {
    uploadPinnedFiles: async (attachments: Attachment[], kind: FileKind): Promise<void> => {
      for (const attachment of attachments) {
        await mediaStore.upload(attachment, kind);
        await fileCache.setPinned(attachment.fileKey, false);
      }
    },
    discardPinnedFiles: async (attachments: Attachment[]): Promise<void> => {
      await Promise.all(attachments.map(({ fileKey }) => fileCache.remove(fileKey)));
    },
  };
}
