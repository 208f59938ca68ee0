import { saveUpiIdContract, upiIdSchema } from "@tarang/domain/fees";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, FormTextField, ListCard, ListRow, Sheet } from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useCallableAction } from "../../../lib/query";
import { showToast } from "../../../lib/toast";

const formSchema = z.object({ upiId: upiIdSchema });

/** The teacher's UPI id, with the sheet that edits it. */
export function UpiIdRow({ upiId }: { upiId: string | null }) {
  const { t } = useTranslation(["fees", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(formSchema, { upiId: "" });
  const save = useCallableAction(saveUpiIdContract);

  function openSheet() {
    form.reset({ upiId: upiId ?? "" });
    setIsOpen(true);
  }

  function saveUpiId(input: { upiId: string | null }) {
    save.mutate(input, {
      onSuccess() {
        setIsOpen(false);
        showToast(t(input.upiId ? "overview.upiSaved" : "overview.upiRemoved"));
      },
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title={t("overview.upiTitle")}
          subtitle={upiId ?? t("overview.upiEmpty")}
          onPress={openSheet}
        />
      </ListCard>
      <Sheet
        isOpen={isOpen}
        title={t("overview.upiTitle")}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button
              label={t("common:save")}
              isLoading={save.isPending}
              onPress={form.handleSubmit(saveUpiId)}
            />
            {upiId !== null && (
              <Button
                variant="ghost"
                label={t("common:remove")}
                onPress={() => saveUpiId({ upiId: null })}
              />
            )}
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="upiId"
          label={t("overview.upiLabel")}
          hint={t("overview.upiHint")}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={100}
        />
      </Sheet>
    </>
  );
}
