import type { ChapterAccuracy } from "@tarang/domain/student-performance";
import { ChapterBars } from "../../online-tests";
import { ExpandableSection } from "./ExpandableSection";

interface ChapterSectionProps {
  title: string;
  /** Weakest first. */
  chapters: ChapterAccuracy[];
  collapsedCount?: number;
}

export function ChapterSection({ title, chapters, collapsedCount = 5 }: ChapterSectionProps) {
  return (
    <ExpandableSection title={title} items={chapters} collapsedCount={collapsedCount}>
      {(visibleChapters) => <ChapterBars chapters={visibleChapters} />}
    </ExpandableSection>
  );
}
