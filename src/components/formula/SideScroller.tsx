import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Icon, Row, Text } from "../ui";

interface SideScrollerProps {
  isCentered?: boolean;
  children: ReactNode;
}

/** Scrolls content that is too wide, and says so, because a clipped formula can look complete. */
export function SideScroller({ isCentered = false, children }: SideScrollerProps) {
  const { t } = useTranslation("formula");
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  return (
    <View>
      <ScrollView
        horizontal
        persistentScrollbar
        style={styles.scroller}
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
      >
        {children}
      </ScrollView>
      {Math.floor(contentWidth) > Math.ceil(viewportWidth) && (
        <Row aria-hidden gap="xxs" justify="flex-end">
          <Text variant="tab" color="muted">
            {t("swipeHint")}
          </Text>
          <Icon name="arrow-forward" size={12} color="muted" />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { flexGrow: 1, alignItems: "center", paddingVertical: spacing.xs },
  centered: { justifyContent: "center" },
});
