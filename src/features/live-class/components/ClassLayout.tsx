import type { Session } from "@tarang/domain/sessions";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, ConnectionBanner, Pill, Row, Text } from "../../../components/ui";
import { formatClock, joinDetails } from "../../../lib/format";
import { useServerNow } from "../../../lib/serverClock";
import { createStyles, SCREEN_MARGIN, spacing } from "../../../theme";

function ElapsedTime({ session }: { session: Session }) {
  const elapsedMs =
    useServerNow(1000).getTime() - (session.startedAt ?? session.startsAt).getTime();
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {joinDetails(session.teacherName, formatClock(elapsedMs / 1000))}
    </Text>
  );
}

interface ClassLayoutProps {
  session: Session;
  participantCount: number;
  stage: ReactNode;
  controls: ReactNode;
  /** Shows the stage alone. The rest stays mounted, so that a typed message survives. */
  isFullScreen?: boolean;
  /** Fills the space between the stage and the controls. */
  children: ReactNode;
}

export function ClassLayout(props: ClassLayoutProps) {
  const { session, participantCount, stage, controls, isFullScreen = false, children } = props;
  const { t } = useTranslation("liveClass");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const hiddenInFullScreen = isFullScreen && styles.hidden;
  const paddingBottom = spacing.md + (isTyping ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFullScreen && <StatusBar hidden />}
      <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }, hiddenInFullScreen]}>
        <Column isFlexible>
          <Text role="heading" variant="titleSmall" numberOfLines={1}>
            {session.title}
          </Text>
          <ElapsedTime session={session} />
        </Column>
        <Pill tone="alert" icon="radio" label={t("live")} />
        <View accessible role="group" aria-label={t("participants", { count: participantCount })}>
          <Pill tone="hero" icon="people" label={String(participantCount)} />
        </View>
      </Row>
      {!isFullScreen && <ConnectionBanner />}
      {stage}
      <View style={[styles.body, hiddenInFullScreen]}>{children}</View>
      <View style={[styles.footer, { paddingBottom }, hiddenInFullScreen]}>
        {!isTyping && controls}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  body: { flex: 1, gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: SCREEN_MARGIN },
  hidden: { display: "none" },
}));
