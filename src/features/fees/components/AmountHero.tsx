import type { ReactNode } from "react";
import { Column, HeroCard, Text } from "../../../components/ui";

interface AmountHeroProps {
  label: string;
  amount: string;
  detail?: string;
  children?: ReactNode;
}

export function AmountHero({ label, amount, detail, children }: AmountHeroProps) {
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="label" color="onHeroMuted">
          {label}
        </Text>
        <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
        {detail ? <Text color="onHeroMuted">{detail}</Text> : null}
      </Column>
      {children}
    </HeroCard>
  );
}
