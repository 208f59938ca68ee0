import { View, type FlexAlignType, type ViewProps, type ViewStyle } from "react-native";
import { SCREEN_MARGIN, spacing, type Spacing } from "../../theme";

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexAlignType;
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: LayoutProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: LayoutProps & { isWrapping?: boolean }) {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: isWrapping ? "wrap" : "nowrap" };
  return <Column gap="sm" align="center" style={[layout, style]} {...props} />;
}

/** A column inside the screen margin, for content beside a list that has its own. */
export function ScreenMargin({ style, ...props }: LayoutProps) {
  return <Column gap="sm" style={[{ paddingHorizontal: SCREEN_MARGIN }, style]} {...props} />;
}

/** Tabs, filters or a search field that stay above a list. */
export function Toolbar({ children }: Pick<ViewProps, "children">) {
  return (
    <ScreenMargin gap="md" style={{ paddingBottom: spacing.md }}>
      {children}
    </ScreenMargin>
  );
}
