import { Card, Column, ProgressBar, Row, Text } from "../../../components/ui";
import type { ColorName } from "../../../theme";

const STRONG_FRACTION = 0.75;
const WEAK_FRACTION = 0.5;

function getBarColor(fraction: number): ColorName {
  if (fraction >= STRONG_FRACTION) return "success";
  return fraction >= WEAK_FRACTION ? "highlight" : "danger";
}

interface ChapterBarsProps {
  chapters: { chapter: string; correctCount: number; questionCount: number }[];
}

/** The share of each chapter's questions that were answered correctly. */
export function ChapterBars({ chapters }: ChapterBarsProps) {
  return (
    <Card>
      {chapters.map(({ chapter, correctCount, questionCount }) => {
        const fraction = correctCount / questionCount;
        return (
          <Column key={chapter} gap="xs">
            <Row>
              <Text isFlexible>{chapter}</Text>
              <Text variant="label" color="heading">
                {`${Math.round(fraction * 100)}%`}
              </Text>
            </Row>
            <ProgressBar label={chapter} fraction={fraction} color={getBarColor(fraction)} />
          </Column>
        );
      })}
    </Card>
  );
}
