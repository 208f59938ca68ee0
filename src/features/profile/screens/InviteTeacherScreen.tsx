import { formatContact, inviteTeacherContract } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  Footer,
  FormTextField,
  Header,
  Illustration,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { showToast } from "../../../lib/toast";
import { useCapabilities } from "../../auth";
import { PendingInvitations } from "../components/PendingInvitations";
import { useInviteTeacher } from "../hooks/invitations";

export function InviteTeacherScreen() {
  const { t } = useTranslation("profile");
  const hasSms = useCapabilities().data?.hasSms === true;
  const form = useSchemaForm(inviteTeacherContract.input, { contact: "" });
  const inviteTeacher = useInviteTeacher();
  const submit = form.handleSubmit((input) =>
    inviteTeacher.mutate(input, {
      onSuccess() {
        showToast(t("invite.sent", { contact: formatContact(input.contact) }));
        form.reset();
      },
    }),
  );
  return (
    <Screen header={<Header title={t("invite.title")} />}>
      <ScrollContent>
        <Column align="center" gap="lg">
          <Illustration name="orbit" size={112} />
          <Text color="muted" align="center">
            {t("invite.intro")}
          </Text>
        </Column>
        <FormTextField
          control={form.control}
          name="contact"
          label={t(hasSms ? "invite.label" : "invite.emailLabel")}
          error={inviteTeacher.error ? describeError(inviteTeacher.error) : undefined}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        <PendingInvitations />
      </ScrollContent>
      <Footer>
        <Button label={t("invite.submit")} isLoading={inviteTeacher.isPending} onPress={submit} />
      </Footer>
    </Screen>
  );
}
