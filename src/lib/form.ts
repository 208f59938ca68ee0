import { zodResolver } from "@hookform/resolvers/zod";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useRef } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { i18n } from "../i18n";

/** Words the issues that a schema gives no error code of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === "too_big") {
    const limit = Number(issue.maximum);
    return i18n.t(issue.origin === "string" ? "field.tooLong" : "field.tooLarge", { limit });
  }
  if (issue.code === "too_small") {
    const limit = Number(issue.minimum);
    if (issue.origin === "number") return i18n.t("field.tooSmall", { limit });
    return limit > 1 ? i18n.t("field.tooShort", { limit }) : i18n.t("field.required");
  }
  return i18n.t(issue.input ? "field.invalid" : "field.required");
}

/**
 * A form that validates with a domain schema. A schema's own messages are error codes. Until it is
 * edited it follows `defaultValues`, which may come from the saved cache at first. They must be
 * equal from one render to the next, so round a time that derives from the clock.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
  const { isDirty } = form.formState;
  const appliedDefaults = useRef(defaultValues);
  useEffect(() => {
    if (isDirty || isEqual(appliedDefaults.current, defaultValues)) return;
    appliedDefaults.current = defaultValues;
    form.reset(defaultValues);
  }, [form, isDirty, defaultValues]);
  return form;
}
