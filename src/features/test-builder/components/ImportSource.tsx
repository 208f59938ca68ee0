import { MAX_IMPORT_BYTES, readQuestionText, type ImportResult } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { useFormulaPreload } from "../../../components/formula";
import {
  Banner,
  Button,
  Footer,
  ListCard,
  ListRow,
  ScrollContent,
  TextField,
} from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useReadQuestionFile, useShareTemplate } from "../hooks/questionImport";

interface ImportSourceProps {
  text: string;
  onChangeText: (text: string) => void;
  onRead: (result: ImportResult) => void;
}

export function ImportSource({ text, onChangeText, onRead }: ImportSourceProps) {
  const { t } = useTranslation("testBuilder");
  const readFile = useReadQuestionFile();
  const shareTemplate = useShareTemplate();
  useFormulaPreload();
  const isEmpty = text.trim() === "";

  function pickFile() {
    readFile.mutate(undefined, { onSuccess: (result) => result && onRead(result) });
  }

  return (
    <>
      <ScrollContent>
        <ListCard>
          <ListRow
            icon="folder-open-outline"
            title={t("import.chooseFile")}
            subtitle={t("import.fileTypes")}
            onPress={pickFile}
          />
          <ListRow
            icon="share-outline"
            tone="success"
            title={t("import.shareTemplate")}
            subtitle={t("import.templateHint")}
            onPress={() => shareTemplate.mutate()}
          />
        </ListCard>
        {readFile.error && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={describeError(readFile.error)}
          />
        )}
        <TextField
          multiline
          label={t("import.paste")}
          hint={t("import.pasteHint")}
          placeholder={t("import.example")}
          autoCorrect={false}
          maxLength={MAX_IMPORT_BYTES}
          style={{ minHeight: 240 }}
          value={text}
          onChangeText={onChangeText}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t(isEmpty ? "import.pasteFirst" : "import.review")}
          isDisabled={isEmpty}
          isLoading={readFile.isPending}
          onPress={() => onRead(readQuestionText(text))}
        />
      </Footer>
    </>
  );
}
