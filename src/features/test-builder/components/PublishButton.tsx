import { testContentSchema } from "@tarang/domain/online-tests";
import { findSettingsProblems, isQuestionComplete } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { formatDateTime } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import { showToast } from "../../../lib/toast";
import type { EditedTest } from "../api/drafts";
import { usePublishTest } from "../hooks/editedTest";

interface PublishButtonProps {
  edited: EditedTest;
  onInvalidDetails: () => void;
  onPublished: () => void;
}

/** Leads to the first thing that is unfinished, and otherwise publishes or saves the test. */
export function PublishButton({ edited, onInvalidDetails, onPublished }: PublishButtonProps) {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const publish = usePublishTest(edited);
  const { content } = edited;
  const isDraft = edited.mode === "draft";

  function confirmPublishing() {
    return confirm({
      title: t("publish.title"),
      message: t("publish.message", {
        opens: formatDateTime(content.opensAt),
        closes: formatDateTime(content.closesAt),
      }),
      confirmLabel: t("publish.confirm"),
    });
  }

  async function publishTest() {
    const problems = findSettingsProblems(content, isDraft ? getServerNow() : null);
    if (Object.keys(problems).length > 0) return onInvalidDetails();
    const unfinished = content.questions.find((question) => !isQuestionComplete(question));
    if (unfinished) {
      return navigation.navigate("QuestionEditor", {
        testId: content.id,
        questionId: unfinished.id,
        areProblemsShown: true,
      });
    }
    if (isDraft && !(await confirmPublishing())) return;
    publish.mutate(testContentSchema.parse(content), {
      onSuccess: () => {
        showToast(t(isDraft ? "publish.done" : "publish.saved"));
        onPublished();
      },
    });
  }

  return (
    <Button
      isFlexible
      label={t(isDraft ? "publish.action" : "publish.save")}
      isLoading={publish.isPending}
      onPress={publishTest}
    />
  );
}
