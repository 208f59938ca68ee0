import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface StatRowProps {
  stats: { label: string; value: string | number }[];
  isOnHero?: boolean;
}

/** Figures in equal columns, inside a `Card` or a `HeroCard`. */
export function StatRow({ stats, isOnHero = false }: StatRowProps) {
  return (
    <Row align="flex-start">
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          isFlexible
          align="center"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <Text
            variant={
              stats.some((stat) => String(stat.value).length > 6) ? "titleSmall" : "titleLarge"
            }
            color={isOnHero ? "onHero" : "heading"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="caption" color={isOnHero ? "onHeroMuted" : "muted"} align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
