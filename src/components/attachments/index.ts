export { AttachmentList } from "./AttachmentList";
export {
  AttachButton,
  AttachmentPicker,
  DraftStrip,
  SourceButtons,
  UploadProgress,
} from "./AttachmentPicker";
export { DraftTile } from "./DraftTile";
export { formatFileSize } from "./formatFileSize";
export { FullScreenModal } from "./FullScreenModal";
export { ImageGallery } from "./ImageGallery";
export { useDownloadProgress, usePrefetchFiles } from "./localFiles";
export { PdfReader } from "./PdfReader";
export { RemoteImage } from "./RemoteImage";
export { useUploadImage } from "./uploads";
export { useAttachmentDrafts, type AttachmentDrafts } from "./useAttachmentDrafts";
