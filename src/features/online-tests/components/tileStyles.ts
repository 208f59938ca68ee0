import type { Outcome, PaletteState } from "@tarang/domain/online-tests";
import type { IconName } from "../../../components/ui";
import type { ColorName, Tone } from "../../../theme";

/** How a question looks in the palette. The icon keeps colour from being the only signal. */
export interface TileStyle {
  background: ColorName;
  content: ColorName;
  icon: IconName | null;
}

const BLANK_TILE: TileStyle = { background: "card", content: "muted", icon: null };

export const PALETTE_STYLES: Record<PaletteState, TileStyle> = {
  answered: { background: "success", content: "onPrimary", icon: "checkmark" },
  notAnswered: { background: "dangerContainer", content: "danger", icon: "remove" },
  flagged: { background: "reviewContainer", content: "review", icon: "flag-outline" },
  answeredAndFlagged: { background: "review", content: "onPrimary", icon: "flag" },
  notVisited: BLANK_TILE,
};

export const OUTCOME_STYLES: Record<Outcome, TileStyle & { tone: Tone }> = {
  correct: { tone: "success", background: "success", content: "onPrimary", icon: "checkmark" },
  partial: {
    tone: "warning",
    background: "warningContainer",
    content: "warning",
    icon: "contrast",
  },
  wrong: { tone: "danger", background: "dangerContainer", content: "danger", icon: "close" },
  skipped: { tone: "primary", ...BLANK_TILE },
  dropped: { tone: "review", background: "reviewContainer", content: "review", icon: "gift" },
};
