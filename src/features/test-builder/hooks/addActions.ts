import { useTranslation } from "react-i18next";
import type { SheetAction } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useTestEditing } from "./editedTest";

/** The ways to add questions to a test. */
export function useAddActions(testId: string): SheetAction[] {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  const { createId } = useTestEditing(testId);
  return [
    {
      label: t("add.type"),
      description: t("add.typeHint"),
      icon: "create-outline",
      onPress: () => navigation.navigate("QuestionEditor", { testId, questionId: createId() }),
    },
    {
      label: t("add.import"),
      description: t("add.importHint"),
      icon: "document-text-outline",
      onPress: () => navigation.navigate("QuestionImport", { testId }),
    },
    {
      label: t("add.pictures"),
      description: t("add.picturesHint"),
      icon: "images-outline",
      onPress: () => navigation.navigate("PicturePaper", { testId }),
    },
  ];
}
