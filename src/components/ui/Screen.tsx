import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "../../lib/network";
import { useHasReadFailure } from "../../lib/query";
import { createStyles, SCREEN_MARGIN, spacing, useColors } from "../../theme";
import { Banner } from "./Banner";
import { Toolbar } from "./Layout";

interface ScreenState {
  footerHeight: number;
  setFooterHeight: (height: number) => void;
}

const ScreenContext = createContext<ScreenState | null>(null);

interface ScreenProps {
  header?: ReactNode;
  /** Stays under the header: tabs, filters or a search field. */
  toolbar?: ReactNode;
  /** For a screen that reports its connection itself. */
  isBannerHidden?: boolean;
  /** A `ScrollContent`, `QueryView` or `QueryList`, then optionally a `Footer`. */
  children: ReactNode;
}

/** The frame of every screen: safe area, header, and the offline or stale-data banner. */
export function Screen({ header, toolbar, isBannerHidden = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const state = useMemo(() => ({ footerHeight, setFooterHeight }), [footerHeight]);
  return (
    <ScreenContext value={state}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        {header}
        {!isBannerHidden && <ConnectionBanner />}
        {toolbar ? <Toolbar>{toolbar}</Toolbar> : null}
        {children}
      </View>
    </ScreenContext>
  );
}

/** Says that the phone is offline or that a read of this route has failed, and is otherwise empty. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasReadFailure = useHasReadFailure();
  if (isOnline && !hasReadFailure) return null;
  return (
    <Toolbar>
      <Banner
        icon="cloud-offline-outline"
        message={t(isOnline ? "banner.stale" : "banner.offline")}
      />
    </Toolbar>
  );
}

/** The space that content needs below it. A tab bar or a footer already covers the safe area. */
export function useScreenLayout() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const footerHeight = use(ScreenContext)?.footerHeight ?? 0;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  return {
    bottomInset,
    footerHeight,
    tabBarHeight: tabBarHeight ?? 0,
    bottomPadding: spacing.lg + (footerHeight > 0 ? 0 : bottomInset),
  };
}

export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  function refresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      // Offline, a refetch waits for the connection.
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.heroEnd]}
    />
  );
}

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Spaced content inside the screen margin. It keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const styles = useStyles();
  const { footerHeight, bottomPadding } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface FooterProps {
  /** Without the card background and hairline. */
  isPlain?: boolean;
  children: ReactNode;
}

/** The screen's main action. It sticks to the bottom and rises with the keyboard. */
export function Footer({ isPlain = false, children }: FooterProps) {
  const styles = useStyles();
  const { bottomInset, tabBarHeight } = useScreenLayout();
  const setFooterHeight = use(ScreenContext)?.setFooterHeight;
  useEffect(() => () => setFooterHeight?.(0), [setFooterHeight]);
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight > 0 ? 0 : bottomInset }}
      style={styles.footerPosition}
    >
      <View
        onLayout={({ nativeEvent }) => setFooterHeight?.(nativeEvent.layout.height)}
        style={[
          styles.footer,
          !isPlain && styles.raisedFooter,
          { paddingBottom: bottomInset + spacing.md },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  footerPosition: { marginTop: "auto" },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
  raisedFooter: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
}));
