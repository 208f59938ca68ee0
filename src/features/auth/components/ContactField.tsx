import { contactSchemasByKind, type ContactKind } from "@tarang/domain/auth";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField } from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";

export function useContactForm(kind: ContactKind) {
  return useSchemaForm(z.object({ contact: contactSchemasByKind[kind] }), { contact: "" });
}

const INPUT_PROPS = {
  phone: { prefix: "+91", inputMode: "tel", autoComplete: "tel" },
  email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
} as const;

interface ContactFieldProps {
  kind: ContactKind;
  control: Control<{ contact: string }, unknown, { contact: string }>;
  hint?: string;
  error?: string;
  onChangeText?: () => void;
  onSubmitEditing: () => void;
}

export function ContactField({ kind, ...props }: ContactFieldProps) {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      key={kind}
      name="contact"
      label={t(`contact.${kind}.label`)}
      hint={t(`contact.${kind}.hint`)}
      returnKeyType="send"
      {...INPUT_PROPS[kind]}
      {...props}
    />
  );
}
