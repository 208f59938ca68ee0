import {
  completeUploadContract,
  fileRecords,
  getFileUrlContract,
  removeFileContract,
  startUploadContract,
} from "@tarang/domain/files";
import {
  defineCallable,
  defineTrigger,
  defineUserData,
  type Endpoint,
  type Feature,
  type FilePolicies,
} from "../core";
import { getFileUrl } from "./access";
import {
  removeFile,
  removePartialUploads,
  removeStoredBytes,
  removeUnreferencedFiles,
} from "./cleanup";
import { completeUpload, pendingUploads, startUpload } from "./uploads";

export { requireOwnedFiles } from "./access";

/** A request holds a whole file in memory about three times over. The signature authorizes it. */
const transferFile: Endpoint = {
  options: { memory: "2GiB", concurrency: 16, maxInstances: 20, timeoutSeconds: 540, cors: true },
  handle: async ({ services }, request) =>
    (await services.fileStorage.handleRequest?.(request)) ?? { status: 404 },
};

export function createFilesFeature(policies: FilePolicies): Feature {
  return {
    callables: [
      defineCallable(startUploadContract, startUpload),
      defineCallable(completeUploadContract, completeUpload),
      defineCallable(getFileUrlContract, (context, { fileKey }) =>
        getFileUrl(context, policies, fileKey),
      ),
      defineCallable(removeFileContract, (context, { fileKey }) =>
        removeFile(context, policies, fileKey),
      ),
    ],
    triggers: [
      defineTrigger(fileRecords, removeStoredBytes),
      defineTrigger(pendingUploads, removeStoredBytes),
    ],
    jobs: {
      removePartialUploads,
      removeUnreferencedFiles: (context) => removeUnreferencedFiles(context, policies),
    },
    endpoints: { transferFile },
    userData: [
      defineUserData({
        collection: fileRecords,
        idField: "ownerId",
        isExported: true,
        onPurge: "delete",
      }),
      defineUserData({
        collection: pendingUploads,
        idField: "ownerId",
        isExported: false,
        onPurge: "delete",
      }),
    ],
  };
}
