import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from "../../theme";
import { Button, IconButton, Row, Sheet, Text, TextField, Touchable } from "../ui";
import type { PdfPosition } from "./usePdfSession";

interface PdfPageBarProps extends PdfPosition {
  onGoToPage: (pageNumber: number) => void;
}

/** Floats over the PDF: the current page, the previous and next ones, and a jump to any page. */
export function PdfPageBar({ pageNumber, pageCount, onGoToPage }: PdfPageBarProps) {
  const { t } = useTranslation("files");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pageText, setPageText] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);
  const position = t("pdf.position", { pageNumber, pageCount });
  const rangeHint = t("pdf.pageRange", { pageCount });

  function openSheet() {
    setPageText("");
    setIsInvalid(false);
    setIsSheetOpen(true);
  }

  function submitPage() {
    const target = Number(pageText);
    if (!Number.isInteger(target) || target < 1 || target > pageCount) return setIsInvalid(true);
    setIsSheetOpen(false);
    onGoToPage(target);
  }

  return (
    <Row gap="xs" style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
      <IconButton
        variant="plain"
        icon="chevron-up"
        label={t("pdf.previous")}
        isDisabled={pageNumber === 1}
        onPress={() => onGoToPage(pageNumber - 1)}
      />
      <Touchable
        label={`${position}. ${t("pdf.goToPage")}`}
        onPress={openSheet}
        style={styles.page}
      >
        <Text variant="label" color="heading">
          {position}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="chevron-down"
        label={t("pdf.next")}
        isDisabled={pageNumber === pageCount}
        onPress={() => onGoToPage(pageNumber + 1)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t("pdf.goToPage")}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t("pdf.go")} onPress={submitPage} />}
      >
        <TextField
          autoFocus
          label={t("pdf.pageNumber")}
          hint={rangeHint}
          error={isInvalid ? rangeHint : undefined}
          keyboardType="number-pad"
          maxLength={5}
          value={pageText}
          onChangeText={setPageText}
          onSubmitEditing={submitPage}
        />
      </Sheet>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: [
      { offsetX: 0, offsetY: 4, blurRadius: 16, spreadDistance: -8, color: colors.scrim },
    ],
  },
  page: {
    minWidth: 104,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
