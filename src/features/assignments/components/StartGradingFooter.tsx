import type { Submission } from "@tarang/domain/assignments";
import { useTranslation } from "react-i18next";
import { Button, Footer } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";

interface StartGradingFooterProps {
  queue: Submission[] | undefined;
  assignmentId?: string;
}

export function StartGradingFooter({ queue = [], assignmentId }: StartGradingFooterProps) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const [first] = queue;
  if (!first) return null;
  return (
    <Footer isPlain>
      <Button
        label={t("review.start")}
        onPress={() => navigation.navigate("Grading", { submissionId: first.id, assignmentId })}
      />
    </Footer>
  );
}
