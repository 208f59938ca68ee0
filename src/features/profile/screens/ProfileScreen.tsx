import { useTranslation } from "react-i18next";
import {
  Button,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  TabHeader,
} from "../../../components/ui";
import { useUser } from "../../auth";
import { ContactSection } from "../components/ContactSection";
import { PrivacySection } from "../components/PrivacySection";
import { ProfileCard } from "../components/ProfileCard";
import { RoleSection } from "../components/RoleSection";
import { SettingsSection } from "../components/SettingsSection";
import { useSignOut } from "../hooks/signOut";

export function ProfileScreen() {
  const { t } = useTranslation(["profile", "common"]);
  const query = useUser();
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title={t("common:tabs.profile")} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<ListSkeleton isInline hasHero />}>
          {(user) => (
            <>
              <ProfileCard user={user} />
              <RoleSection />
              <ContactSection user={user} />
            </>
          )}
        </QueryView>
        <SettingsSection />
        <PrivacySection />
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t("signOut.label")}
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </ScrollContent>
    </Screen>
  );
}
