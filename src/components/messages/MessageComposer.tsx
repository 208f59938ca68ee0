import type { FileKind } from "@tarang/domain/files";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useUnsavedChangesGuard } from "../../lib/navigation";
import { useAction } from "../../lib/query";
import { MAX_FONT_SCALE, spacing, typography } from "../../theme";
import {
  AttachButton,
  DraftStrip,
  useAttachmentDrafts,
  type AttachmentDrafts,
} from "../attachments";
import { FormulaText } from "../formula";
import { hasFormatting } from "../formula/parseBlocks";
import { Column, IconButton, InputBox, Row } from "../ui";
import { MAX_MESSAGE_IMAGE_COUNT, MAX_MESSAGE_LENGTH } from "./Message";
import type { MessageContent } from "./messageOutbox";

const MAX_INPUT_HEIGHT = 120;

/** Replaces `numberOfLines`: Android keeps an input at one line after that prop is removed. */
function useSingleLineHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return typography.bodyLarge.lineHeight * fontScale + 2 * spacing.md;
}

/** The composer's photos. The screen holds them, so that it can add one itself. */
export function useMessageDrafts(kind: FileKind) {
  return useAttachmentDrafts({ kind, maxCount: MAX_MESSAGE_IMAGE_COUNT, accept: "images" });
}

interface MessageComposerProps {
  drafts: AttachmentDrafts;
  /** The text field's label and placeholder. */
  label: string;
  onSend: (content: MessageContent) => Promise<void>;
}

export function MessageComposer({ drafts, label, onSend }: MessageComposerProps) {
  const { t } = useTranslation("messages");
  const [text, setText] = useState("");
  const singleLineHeight = useSingleLineHeight();
  const hasContent = text.trim() !== "" || drafts.attachments.length > 0;
  useUnsavedChangesGuard(hasContent);
  const send = useAction(async () => {
    await onSend({ text: text.trim() || null, attachments: await drafts.pinAll() });
    // Text that was typed while the message was being stored stays in the field.
    setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
    drafts.reset();
  });
  return (
    <Column gap="sm">
      <DraftStrip drafts={drafts} />
      {hasFormatting(text) && (
        <ScrollView style={styles.preview}>
          <FormulaText text={text} color="muted" />
        </ScrollView>
      )}
      <Row>
        <AttachButton drafts={drafts} />
        <Column isFlexible>
          <InputBox
            multiline
            label={label}
            placeholder={label}
            value={text}
            onChangeText={setText}
            maxLength={MAX_MESSAGE_LENGTH}
            style={{ maxHeight: text === "" ? singleLineHeight : MAX_INPUT_HEIGHT }}
          />
        </Column>
        <IconButton
          variant="filled"
          icon="send"
          label={t("send")}
          isDisabled={!hasContent || drafts.isPreparing || send.isPending}
          onPress={() => send.mutate()}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { maxHeight: 88 },
});
