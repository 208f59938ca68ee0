import { Button, Column, HeroCard, Text, type ButtonProps } from "../../../components/ui";

export function NoClassCard({
  title,
  message,
  action,
}: {
  title: string;
  message: string;
  action: ButtonProps;
}) {
  return (
    <HeroCard>
      <Column>
        <Text variant="title" color="onHero">
          {title}
        </Text>
        <Text color="onHeroMuted">{message}</Text>
      </Column>
      <Button variant="highlight" {...action} />
    </HeroCard>
  );
}
