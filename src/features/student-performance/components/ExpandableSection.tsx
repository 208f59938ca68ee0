import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components/ui";

interface ExpandableSectionProps<T> {
  title: string;
  items: T[];
  collapsedCount: number;
  children: (visibleItems: T[]) => ReactNode;
}

/** Shows the first items, and the rest on request. It renders nothing without items. */
export function ExpandableSection<T>(props: ExpandableSectionProps<T>) {
  const { title, items, collapsedCount, children } = props;
  const { t } = useTranslation(["studentPerformance", "common"]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const toggle = {
    label: t(isExpanded ? "showLess" : "common:seeAll"),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={title} action={items.length > collapsedCount ? toggle : undefined}>
      {children(isExpanded ? items : items.slice(0, collapsedCount))}
    </Section>
  );
}
