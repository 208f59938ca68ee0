import type { Attachment } from "@tarang/domain/files";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../services";
import { useColors } from "../../theme";
import { Column, EmptyState, ErrorState } from "../ui";
import { FileGate, FileProgress } from "./FileGate";
import { FullScreenModal } from "./FullScreenModal";
import { PdfPageBar } from "./PdfPageBar";
import { usePdfSession } from "./usePdfSession";

function PdfDocument({ file, onFailure }: { file: Attachment; onFailure: () => void }) {
  const { t } = useTranslation("files");
  const colors = useColors();
  const { PdfFrame } = useServices();
  const { frameRef, position, failure, goToPage, onMessage } = usePdfSession(file, onFailure);
  if (failure) {
    const text = { title: t(`pdf.${failure}`), message: t(`pdf.${failure}Message`) };
    return <EmptyState illustration="prism" {...text} />;
  }
  return (
    <Column isFlexible>
      <PdfFrame ref={frameRef} label={file.name} onMessage={onMessage} onFailure={onFailure} />
      {position ? (
        <PdfPageBar {...position} onGoToPage={goToPage} />
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <FileProgress fraction={null} />
        </View>
      )}
    </Column>
  );
}

/** Fills its parent with a PDF, after downloading it if necessary. */
export function PdfReader({ file }: { file: Attachment }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <ErrorState error={null} onRetry={() => setHasFailed(false)} />;
  return (
    <FileGate fileKey={file.fileKey}>
      {() => <PdfDocument key={file.fileKey} file={file} onFailure={() => setHasFailed(true)} />}
    </FileGate>
  );
}

export function PdfViewer({ file, onClose }: { file: Attachment; onClose: () => void }) {
  return (
    <FullScreenModal title={file.name} onClose={onClose}>
      <PdfReader file={file} />
    </FullScreenModal>
  );
}
