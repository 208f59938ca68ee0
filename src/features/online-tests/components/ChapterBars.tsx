import { Card, PercentBar } from "../../../components/ui";
import type { ColorName } from "../../../theme";

const STRONG_PERCENT = 75;
const WEAK_PERCENT = 50;

function getBarColor(percent: number): ColorName {
  if (percent >= STRONG_PERCENT) return "success";
  return percent >= WEAK_PERCENT ? "highlight" : "danger";
}

interface ChapterBarsProps {
  chapters: { chapter: string; correctCount: number; questionCount: number }[];
}

/** The share of each chapter's questions that were answered correctly. */
export function ChapterBars({ chapters }: ChapterBarsProps) {
  return (
    <Card>
      {chapters.map(({ chapter, correctCount, questionCount }) => {
        const percent = (100 * correctCount) / questionCount;
        return (
          <PercentBar
            key={chapter}
            label={chapter}
            percent={percent}
            color={getBarColor(percent)}
          />
        );
      })}
    </Card>
  );
}
