import { Column, IconTile, Text, type IconName } from "../../../components/ui";
import { spacing } from "../../../theme";

/** An empty state that fits under the stage. */
export function PanelHint({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Column align="center" justify="center" gap="md" style={{ flexGrow: 1, padding: spacing.md }}>
      <IconTile name={icon} size={48} />
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}
