import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing, ThemeProvider } from "../../theme";
import { IconButton, Row, Text, ToastHost } from "../ui";

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  /** Usually one `IconButton`. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The dark frame of the viewers and the image editors. It is shown while mounted. */
export function FullScreenModal(props: FullScreenModalProps) {
  return (
    <Modal
      aria-label={props.title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <ThemeProvider scheme="dark">
        <StatusBar style="light" />
        <ModalContent {...props} />
        <ToastHost />
      </ThemeProvider>
    </Modal>
  );
}

function ModalContent({ title, onClose, action, footer, children }: FullScreenModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={[styles.frame, { paddingTop: insets.top }]}>
      <Row style={styles.bar}>
        <IconButton icon="close" label={t("close")} onPress={onClose} />
        <Text isFlexible role="heading" variant="titleSmall" align="center" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </Row>
      <View style={styles.content}>{children}</View>
      {footer ? (
        <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : null}
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  bar: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE },
  content: { flex: 1, overflow: "hidden" },
}));
