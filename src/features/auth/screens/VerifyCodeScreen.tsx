import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { CodeEntry } from "../components/CodeEntry";
import { useSignInWithCode } from "../hooks/signIn";

export function VerifyCodeScreen({ route }: ScreenProps<"VerifyCode">) {
  const { t } = useTranslation("auth");
  const { contact } = route.params;
  const signIn = useSignInWithCode(contact);
  return (
    <Screen isBannerHidden header={<Header title="" />}>
      <CodeEntry
        contact={contact}
        submitLabel={t("code.verify")}
        isPending={signIn.isPending || signIn.isSuccess}
        error={signIn.error}
        onSubmit={signIn.mutate}
      />
    </Screen>
  );
}
