import type { NotificationCategory } from "@tarang/domain/notifications";
import { union } from "es-toolkit/array/union";
import { without } from "es-toolkit/array/without";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Header,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  SwitchRow,
  Text,
} from "../../../components/ui";
import { combineQueries } from "../../../lib/query";
import { showErrorToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import { useCapabilities, useUpdateUser, useUser } from "../../auth";
import { CATEGORY_ICONS } from "../components/categoryIcons";
import { NotificationPermissionBanner } from "../components/NotificationPermissionBanner";
import { useAlertCategories } from "../hooks/categories";

interface CategorySwitchesProps {
  categories: NotificationCategory[];
  mutedCategories: string[];
}

function CategorySwitches({ categories, mutedCategories }: CategorySwitchesProps) {
  const { t } = useTranslation("notifications");
  const hasPush = useCapabilities().data?.hasPush;
  const updateUser = useUpdateUser();
  const { openExactAlarmSettings } = useServices().notificationCenter;

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean) {
    updateUser.mutate({
      mutedCategories: isEnabled
        ? without(mutedCategories, category)
        : union(mutedCategories, [category]),
    });
  }

  return (
    <ScrollContent>
      <NotificationPermissionBanner />
      <Text color="muted">{t(hasPush ? "settings.intro" : "settings.remindersOnly")}</Text>
      <ListCard>
        {categories.map((category) => (
          <SwitchRow
            key={category}
            {...CATEGORY_ICONS[category]}
            title={t(`categories.${category}.title`)}
            subtitle={hasPush ? t(`categories.${category}.hint`) : undefined}
            value={!mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </ListCard>
      {!hasPush && openExactAlarmSettings && (
        <ListCard>
          <ListRow
            icon="alarm-outline"
            title={t("settings.exactAlarms")}
            subtitle={t("settings.exactAlarmsHint")}
            onPress={() => openExactAlarmSettings().catch(showErrorToast)}
          />
        </ListCard>
      )}
    </ScrollContent>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation("notifications");
  const settings = combineQueries({ user: useUser(), categories: useAlertCategories() });
  return (
    <Screen header={<Header title={t("settings.heading")} />}>
      <QueryView query={settings}>
        {({ user, categories }) =>
          categories.length > 0 ? (
            <CategorySwitches
              categories={categories}
              mutedCategories={user?.mutedCategories ?? []}
            />
          ) : (
            <EmptyState
              illustration="orbit"
              title={t("settings.inboxOnlyTitle")}
              message={t("settings.inboxOnlyMessage")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
