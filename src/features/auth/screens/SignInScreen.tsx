import type { ContactKind } from "@tarang/domain/auth";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import {
  Banner,
  Button,
  Chip,
  Column,
  Footer,
  Icon,
  Logo,
  Row,
  Screen,
  ScrollContent,
  SegmentedControl,
  Text,
} from "../../../components/ui";
import { describeError, getLanguage } from "../../../i18n";
import { useAppNavigation } from "../../../lib/navigation";
import { updatePreferences } from "../../../lib/preferences";
import { isConnectionError } from "../../../lib/reportError";
import { spacing } from "../../../theme";
import { ContactField, useContactForm } from "../components/ContactField";
import { useCapabilities } from "../hooks/capabilities";
import { useRequestCode } from "../hooks/signIn";

const CONTACT_KINDS: ContactKind[] = ["phone", "email"];
/** Below this height, in points at the normal text size, the full introduction hides the field. */
const MIN_HEIGHT_FOR_FULL_INTRODUCTION = 700;

function Introduction() {
  const { t } = useTranslation("auth");
  const otherLanguage = getLanguage() === "en" ? "hi" : "en";
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_INTRODUCTION;
  return (
    <Column
      gap="sm"
      style={{ paddingTop: isCompact ? spacing.lg : spacing.xxl, paddingBottom: spacing.lg }}
    >
      <Row justify="space-between" align="flex-start" style={{ marginBottom: spacing.lg }}>
        <Logo />
        <Chip
          icon="language-outline"
          label={t("signIn.otherLanguage")}
          onPress={() => updatePreferences({ language: otherLanguage })}
        />
      </Row>
      <Text role="heading" variant={isCompact ? "titleLarge" : "display"}>
        {t("signIn.title")}
      </Text>
      {!isCompact && (
        <Text variant="bodyLarge" color="muted">
          {t("signIn.subtitle")}
        </Text>
      )}
    </Column>
  );
}

export function SignInScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const navigation = useAppNavigation();
  const hasSms = useCapabilities().data?.hasSms === true;
  const [chosenKind, setChosenKind] = useState<ContactKind | null>(null);
  const kind = chosenKind ?? (hasSms ? "phone" : "email");
  const form = useContactForm(kind);
  const requestCode = useRequestCode();
  const isUnreachable = isConnectionError(requestCode.error);

  const submit = form.handleSubmit(({ contact }) =>
    requestCode.mutate(contact, {
      onSuccess: () => navigation.navigate("VerifyCode", { contact }),
    }),
  );

  function changeKind(nextKind: ContactKind) {
    setChosenKind(nextKind);
    form.reset();
    requestCode.reset();
  }

  return (
    <Screen isBannerHidden>
      <ScrollContent>
        <Introduction />
        {hasSms && (
          <SegmentedControl
            options={CONTACT_KINDS.map((value) => ({ value, label: t(`contact.${value}.tab`) }))}
            value={kind}
            onChange={changeKind}
          />
        )}
        <ContactField
          kind={kind}
          control={form.control}
          error={requestCode.error && !isUnreachable ? describeError(requestCode.error) : undefined}
          // Typing fixes the kind, so that capabilities that arrive late do not swap the field.
          onChangeText={() => setChosenKind(kind)}
          onSubmitEditing={submit}
        />
        {isUnreachable && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={describeError(requestCode.error)}
          />
        )}
      </ScrollContent>
      <Footer isPlain>
        <Button
          label={isUnreachable ? t("common:retry") : t("signIn.getCode")}
          isLoading={requestCode.isPending}
          onPress={submit}
        />
        <Row justify="center" gap="xs">
          <Icon name="lock-closed-outline" size={14} color="muted" />
          <Text variant="caption" color="muted">
            {t("signIn.privacy")}
          </Text>
        </Row>
      </Footer>
    </Screen>
  );
}
