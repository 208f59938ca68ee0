import { chunk } from "es-toolkit/array/chunk";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text, Touchable } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { createStyles, radii, spacing } from "../../../theme";

const ACTIONS = [
  { key: "schedule", icon: "calendar-outline", route: "ScheduleSession" },
  { key: "newTest", icon: "document-text-outline", route: "TestEditor" },
  { key: "upload", icon: "cloud-upload-outline", route: "UploadMaterial" },
  { key: "announce", icon: "megaphone-outline", route: "NewAnnouncement" },
] as const;

export function QuickActions() {
  const { t } = useTranslation("home");
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Row isWrapping align="stretch">
      {/* Pairs wrap together, so large text gives two rows of two. */}
      {chunk(ACTIONS, 2).map((pair, pairIndex) => (
        <Row key={pairIndex} align="stretch" style={styles.pair}>
          {pair.map(({ key, icon, route }) => (
            <Touchable
              key={key}
              label={t(`teacher.actions.${key}`)}
              onPress={() => navigation.navigate(route, {})}
              style={styles.action}
            >
              <Icon name={icon} size={22} color="primary" />
              <Text variant="caption" weight="medium" color="heading">
                {t(`teacher.actions.${key}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pair: { flexGrow: 1 },
  action: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
