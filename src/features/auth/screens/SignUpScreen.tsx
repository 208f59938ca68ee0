import { nameSchema } from "@tarang/domain/auth";
import { ROLES, type Role } from "@tarang/domain/common";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  Banner,
  Button,
  ChoiceCard,
  Column,
  Field,
  Footer,
  FormTextField,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useCancelSignUp, useCompleteSignUp, useSignUpStatus } from "../hooks/signIn";

const signUpSchema = z.object({ name: nameSchema, role: z.enum(ROLES) });

const ROLE_ICONS = { student: "school-outline", parent: "people-outline" } as const;

function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation(["auth", "common"]);
  return (
    <Field label={t("signUp.roleLabel")} hint={t("signUp.roleHint")}>
      <Column role="radiogroup" gap="sm">
        {(["student", "parent"] as const).map((role) => (
          <ChoiceCard
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`common:role.${role}`)}
            subtitle={t(`signUp.${role}`)}
            isSelected={value === role}
            onPress={() => onChange(role)}
          />
        ))}
      </Column>
    </Field>
  );
}

function SignUpForm({ isInvitedTeacher }: { isInvitedTeacher: boolean }) {
  const { t } = useTranslation(["auth", "common"]);
  const form = useSchemaForm(signUpSchema, {
    name: "",
    role: isInvitedTeacher ? "teacher" : "student",
  });
  const completeSignUp = useCompleteSignUp();
  const submit = form.handleSubmit((profile) => completeSignUp.mutate(profile));
  return (
    <>
      <ScrollContent>
        <Text role="heading" variant="titleLarge">
          {t("signUp.title")}
        </Text>
        {isInvitedTeacher && (
          <Banner tone="success" icon="ribbon-outline" message={t("signUp.invited")} />
        )}
        <FormTextField
          control={form.control}
          name="name"
          label={t("signUp.nameLabel")}
          autoComplete="name"
          autoCapitalize="words"
        />
        {!isInvitedTeacher && (
          <Controller
            control={form.control}
            name="role"
            render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
          />
        )}
      </ScrollContent>
      <Footer isPlain>
        <Button
          label={t("common:continue")}
          isLoading={completeSignUp.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

export function SignUpScreen() {
  const status = useSignUpStatus();
  const cancelSignUp = useCancelSignUp();
  return (
    <Screen isBannerHidden header={<Header title="" onBack={() => cancelSignUp.mutate()} />}>
      <QueryView query={status}>
        {({ isInvitedTeacher }) => <SignUpForm isInvitedTeacher={isInvitedTeacher} />}
      </QueryView>
    </Screen>
  );
}
