import type { DueState } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import { Pill } from "../../../components/ui";
import { DUE_STATE_TONES } from "../labels";

export function DueStatePill({ state }: { state: DueState }) {
  const { t } = useTranslation("fees");
  return <Pill label={t(`state.${state}`)} tone={DUE_STATE_TONES[state]} />;
}
