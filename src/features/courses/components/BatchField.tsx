import { useTranslation } from "react-i18next";
import { SelectField } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useCurrentBatches } from "../hooks/batches";

interface BatchFieldProps {
  value: string | null;
  error?: string;
  onChange: (batchId: string) => void;
}

/** Picks one of the user's current batches. */
export function BatchField(props: BatchFieldProps) {
  const { t } = useTranslation("courses");
  const options = (useCurrentBatches().data ?? []).map((batch) => ({
    value: batch.id,
    label: joinDetails(batch.name, batch.courseTitle),
  }));
  return <SelectField {...props} label={t("batchLabel")} options={options} />;
}
