import { nameSchema, type User } from "@tarang/domain/auth";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  Avatar,
  Button,
  Column,
  FormTextField,
  HeroCard,
  IconButton,
  Pill,
  Row,
  Sheet,
  Text,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useUpdateUser } from "../../auth";

const nameFormSchema = z.object({ name: nameSchema });
/** A longer name takes a smaller size, so that it wraps between words. */
const MAX_LARGE_NAME_LENGTH = 20;

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation(["profile", "common"]);
  const [isEditing, setIsEditing] = useState(false);
  const form = useSchemaForm(nameFormSchema, { name: user.name });
  const updateUser = useUpdateUser();
  const submit = form.handleSubmit((patch) =>
    updateUser.mutate(patch, { onSuccess: () => setIsEditing(false) }),
  );

  function startEditing() {
    form.reset({ name: user.name });
    setIsEditing(true);
  }

  return (
    <HeroCard>
      <Row gap="lg">
        <Avatar name={user.name} size={60} />
        <Column isFlexible>
          <Text
            variant={user.name.length > MAX_LARGE_NAME_LENGTH ? "subtitle" : "title"}
            color="onHero"
            numberOfLines={3}
          >
            {user.name}
          </Text>
          <Row justify="space-between">
            <Pill tone="hero" label={t(`common:role.${user.role}`)} />
            <IconButton
              variant="plain"
              color="onHero"
              icon="create-outline"
              label={t("editName")}
              onPress={startEditing}
            />
          </Row>
        </Column>
      </Row>
      <Sheet
        isOpen={isEditing}
        title={t("editName")}
        onClose={() => setIsEditing(false)}
        footer={
          <Button label={t("common:save")} isLoading={updateUser.isPending} onPress={submit} />
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t("nameLabel")}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
      </Sheet>
    </HeroCard>
  );
}
