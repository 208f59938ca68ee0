import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { CountBadge, Icon, Text, Touchable } from "../components/ui";
import { useAccount } from "../features/auth";
import { useUnreadChatCount } from "../features/chat";
import { playHaptic } from "../lib/haptics";
import { createStyles, spacing } from "../theme";
import { TABS_BY_ROLE, type TabDefinition, type TabParamList } from "./tabs";

const Tab = createBottomTabNavigator<TabParamList>();

function ChatBadge() {
  return <CountBadge count={useUnreadChatCount()} />;
}

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withSpring(isActive ? 1.1 : 1));
  }, [isActive, scale]);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isActive ? "primary" : "muted";
  const label = t(`tabs.${tab.label}`);
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={iconStyle}>
        <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} size={22} color={color} />
        <View style={styles.badge}>{tab.name === "ChatTab" && <ChatBadge />}</View>
      </Animated.View>
      <Text variant="tab" weight={isActive ? "semibold" : "medium"} color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { role } = useAccount();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS_BY_ROLE[role].map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={state.index === index}
          onPress={() => {
            playHaptic("selection");
            navigation.navigate(tab.name);
          }}
        />
      ))}
    </View>
  );
}

export function RoleTabs() {
  const { role } = useAccount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS_BY_ROLE[role].map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center", gap: spacing.xs },
  badge: { position: "absolute", top: -6, left: 14 },
}));
