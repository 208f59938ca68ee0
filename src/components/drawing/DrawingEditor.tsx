import { useReducer, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { captureRef, releaseCapture, type CaptureOptions } from "react-native-view-shot";
import { useAction } from "../../lib/query";
import { PEN_COLORS } from "../../theme";
import { FullScreenModal } from "../attachments";
import { FileGate } from "../attachments/FileGate";
import { Button, IconButton, Row, Text } from "../ui";
import { DrawingCanvas } from "./DrawingCanvas";
import { EMPTY_DRAWING, reduceDrawing } from "./drawingState";
import { DrawingTools, type PenName } from "./DrawingTools";

/** Without `useRenderInContext`, iOS can return a blank image for a view larger than the screen. */
const CAPTURE_OPTIONS: CaptureOptions = { format: "jpg", quality: 0.95, useRenderInContext: true };

interface DrawingEditorProps {
  fileKey: string;
  /** Receives a temporary marked copy of the photo. If it rejects, the editor stays open. */
  onSave: (uri: string) => Promise<unknown>;
  onClose: () => void;
}

/** Draws on a copy of an uploaded photo. It is shown while mounted. */
export function DrawingEditor({ fileKey, onSave, onClose }: DrawingEditorProps) {
  const { t } = useTranslation(["messages", "common"]);
  const [drawing, dispatch] = useReducer(reduceDrawing, EMPTY_DRAWING);
  const [pen, setPen] = useState<PenName>("red");
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const exportRef = useRef<View>(null);
  const hasStrokes = drawing.strokes.length > 0;
  const save = useAction(async () => {
    if (hasStrokes) {
      const uri = await captureRef(exportRef, CAPTURE_OPTIONS);
      await onSave(uri).finally(() => releaseCapture(uri));
    }
    onClose();
  });

  // The question replaces the tools, since iOS cannot present the app's sheet over this modal.
  const discardQuestion = (
    <>
      <Text role="alert" variant="subtitle" align="center">
        {t("drawing.discardQuestion")}
      </Text>
      <Row>
        <Button isFlexible variant="danger" label={t("common:discard.confirm")} onPress={onClose} />
        <Button
          isFlexible
          variant="secondary"
          label={t("common:discard.cancel")}
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </Row>
    </>
  );
  const tools = (
    <>
      <Text variant="caption" color="muted" align="center">
        {t("drawing.hint")}
      </Text>
      <DrawingTools
        pen={pen}
        onPenChange={setPen}
        onZoom={(factor) => dispatch({ type: "zoom", factor })}
      />
      <Button label={t("common:done")} isLoading={save.isPending} onPress={() => save.mutate()} />
    </>
  );
  return (
    <FullScreenModal
      title={t("drawing.title")}
      onClose={() => (hasStrokes ? setIsConfirmingDiscard(true) : onClose())}
      action={
        <IconButton
          icon="arrow-undo-outline"
          label={t("common:undo")}
          isDisabled={!hasStrokes}
          onPress={() => dispatch({ type: "undo" })}
        />
      }
      footer={isConfirmingDiscard ? discardQuestion : tools}
    >
      <FileGate fileKey={fileKey}>
        {(uri) => (
          <DrawingCanvas
            uri={uri}
            drawing={drawing}
            penColor={PEN_COLORS[pen]}
            dispatch={dispatch}
            exportRef={exportRef}
          />
        )}
      </FileGate>
    </FullScreenModal>
  );
}
