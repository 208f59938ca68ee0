import {
  createImportTemplate,
  MAX_IMPORT_BYTES,
  readQuestionFile,
  readWorkbookContract,
} from "@tarang/domain/test-builder";
import { useAction } from "../../../lib/query";
import { useServices } from "../../../services";

/** Android's document providers give a CSV file any of the first four types. */
const IMPORT_MIMES = [
  "text/csv",
  "text/comma-separated-values",
  "application/csv",
  "application/vnd.ms-excel",
  "text/plain",
  "text/tab-separated-values",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

/** Resolves to null if the picker is dismissed. */
export function useReadQuestionFile() {
  const { filePicker, callFunction } = useServices();
  return useAction(
    async () => {
      const file = await filePicker.pickDataFile({
        mimes: IMPORT_MIMES,
        maxBytes: MAX_IMPORT_BYTES,
      });
      return (
        file && readQuestionFile(file, (bytes) => callFunction(readWorkbookContract, { bytes }))
      );
    },
    { isErrorShownInline: true },
  );
}

export function useShareTemplate() {
  const { sharing } = useServices();
  return useAction(() =>
    sharing.shareTextFile({
      fileName: "tarang-questions.csv",
      mime: "text/csv",
      text: createImportTemplate(),
    }),
  );
}
