import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { joinDetails } from "../../lib/format";
import { playHaptic } from "../../lib/haptics";
import { spacing, useColors, type Tone } from "../../theme";
import { Icon, IconTile, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** A pill or a value, which replaces the chevron. */
  trailing?: ReactNode;
  /** What `trailing` says, for a screen reader. */
  spokenStatus?: string;
  /** A control of its own, beside the row's tappable area. */
  action?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, spokenStatus, action, onPress } = props;
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Row isFlexible isWrapping style={styles.body}>
        <Column style={styles.text}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ??
          (onPress && !action && <Icon name="chevron-forward" size={18} color="muted" />)}
      </Row>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={joinDetails(title, subtitle, spokenStatus)}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      action={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={(nextValue) => {
            playHaptic("selection");
            onChange(nextValue);
          }}
          trackColor={{ false: colors.muted, true: colors.accent }}
          thumbColor={colors.paper}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.md,
  },
  body: { columnGap: spacing.md, rowGap: spacing.xs },
  // A `trailing` element that would leave the text less than this width moves below it.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  action: { paddingRight: spacing.md },
});
