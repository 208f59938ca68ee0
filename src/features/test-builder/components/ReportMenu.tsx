import type { OnlineTest } from "@tarang/domain/online-tests";
import { fromPublishedTest } from "@tarang/domain/test-builder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useTestPaper } from "../hooks/publishedTests";
import { CopyTestSheet } from "./CopyTestSheet";

export function ReportMenu({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  const paper = useTestPaper(test.id).data;
  const [isCopying, setIsCopying] = useState(false);
  const params = { testId: test.id };
  return (
    <>
      <ActionMenu
        title={test.title}
        actions={[
          test.status !== "cancelled" && {
            label: t("editor.edit"),
            icon: "create-outline",
            onPress: () => navigation.navigate("TestEditor", params),
          },
          {
            label: t("preview.action"),
            icon: "eye-outline",
            onPress: () => navigation.navigate("TestPreview", params),
          },
          paper && {
            label: t("copy.action"),
            icon: "copy-outline",
            onPress: () => setIsCopying(true),
          },
        ]}
      />
      {paper && (
        <CopyTestSheet
          content={fromPublishedTest(test, paper.questions)}
          isOpen={isCopying}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
