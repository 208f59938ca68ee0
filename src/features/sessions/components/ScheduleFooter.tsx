import type { Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Banner, Button, FieldError, Footer, type ButtonProps } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { formatDateTime } from "../../../lib/format";

interface ScheduleFooterProps extends Pick<ButtonProps, "label" | "isLoading" | "onPress"> {
  /** The teacher's other classes at the chosen time. They warn, and do not block. */
  overlaps: Session[];
  error: Error | null;
}

export function ScheduleFooter({ overlaps, error, ...button }: ScheduleFooterProps) {
  const { t } = useTranslation("sessions");
  const [first] = overlaps;
  return (
    <Footer>
      {first && !button.isLoading && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t("form.overlap", {
            count: overlaps.length,
            title: first.title,
            time: formatDateTime(first.startsAt),
          })}
        />
      )}
      {error && <FieldError message={describeError(error)} />}
      <Button {...button} />
    </Footer>
  );
}
