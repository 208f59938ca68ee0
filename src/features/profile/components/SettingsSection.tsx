import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ListCard,
  ListRow,
  Section,
  SelectSheet,
  type IconName,
  type Option,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { preferencesStore, updatePreferences } from "../../../lib/preferences";
import { useStore } from "../../../lib/store";
import { showErrorToast } from "../../../lib/toast";

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value extends string>({ icon, ...select }: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = select.options.find((option) => option.value === select.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={select.title}
        subtitle={selected?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...select} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function SettingsSection() {
  const { t } = useTranslation("profile");
  const navigation = useAppNavigation();
  const preferences = useStore(preferencesStore);
  return (
    <Section title={t("sections.settings")}>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={t("notifications")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
        <PreferenceRow
          icon="contrast-outline"
          title={t("theme.title")}
          options={(["system", "light", "dark"] as const).map((value) => ({
            value,
            label: t(`theme.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme }).catch(showErrorToast)}
        />
        <PreferenceRow
          icon="language-outline"
          title={t("language.title")}
          options={(["system", "en", "hi"] as const).map((value) => ({
            value,
            label: t(`language.${value}`),
          }))}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language }).catch(showErrorToast)}
        />
      </ListCard>
    </Section>
  );
}
