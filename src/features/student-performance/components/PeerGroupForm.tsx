import { peerGroupFormSchema, type PeerGroup } from "@tarang/domain/student-performance";
import { xor } from "es-toolkit/array/xor";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Button,
  Column,
  FieldError,
  Footer,
  FormTextField,
  Icon,
  QueryList,
  SearchField,
  Text,
  Toolbar,
  Touchable,
} from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { joinDetails } from "../../../lib/format";
import { useUnsavedChangesGuard } from "../../../lib/navigation";
import { spacing } from "../../../theme";
import { useSavePeerGroup, type GroupedStudent } from "../hooks/peerGroups";

interface PeerGroupFormProps {
  batchId: string;
  groupId: string;
  groups: PeerGroup[];
  students: GroupedStudent[];
  onRefresh: () => Promise<unknown>;
}

export function PeerGroupForm({
  batchId,
  groupId,
  groups,
  students,
  onRefresh,
}: PeerGroupFormProps) {
  const { t } = useTranslation(["studentPerformance", "common"]);
  const savePeerGroup = useSavePeerGroup();
  const findGroupName = (id: string | null) => groups.find((group) => group.id === id)?.name;
  const form = useSchemaForm(peerGroupFormSchema, {
    name: findGroupName(groupId) ?? t("groups.defaultName", { number: groups.length + 1 }),
    studentIds: students.filter((student) => student.groupId === groupId).map(({ id }) => id),
  });
  const { field, fieldState } = useController({ control: form.control, name: "studentIds" });
  const selectionError = describeFieldError(fieldState.error?.message);
  const { leaveWithToast } = useUnsavedChangesGuard(form.formState.isDirty);
  const [search, setSearch] = useState("");
  const searchText = search.trim().toLowerCase();
  const matches = students.filter(({ name }) => name.toLowerCase().includes(searchText));

  const finishSaving = () => leaveWithToast(t("groups.saved"));
  const submit = form.handleSubmit((values) =>
    savePeerGroup.mutate({ batchId, groupId, ...values }, { onSuccess: finishSaving }),
  );

  return (
    <>
      <Toolbar>
        <FormTextField control={form.control} name="name" label={t("groups.name")} />
        <SearchField label={t("groups.search")} value={search} onChangeText={setSearch} />
      </Toolbar>
      <QueryList
        query={{ data: matches, error: null, refetch: onRefresh }}
        renderItem={(student) => (
          <StudentCheckbox
            name={student.name}
            otherGroupName={
              student.groupId === groupId ? undefined : findGroupName(student.groupId)
            }
            isChecked={field.value.includes(student.id)}
            onPress={() => field.onChange(xor(field.value, [student.id]))}
          />
        )}
        empty={
          <Text color="muted" align="center">
            {t(students.length === 0 ? "groups.noStudents" : "common:noMatches")}
          </Text>
        }
      />
      <Footer>
        {selectionError && <FieldError message={selectionError} />}
        <Button
          label={
            field.value.length > 0
              ? t("groups.save", { count: field.value.length })
              : t("common:save")
          }
          isLoading={savePeerGroup.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

interface StudentCheckboxProps {
  name: string;
  otherGroupName?: string;
  isChecked: boolean;
  onPress: () => void;
}

function StudentCheckbox({ name, otherGroupName, isChecked, onPress }: StudentCheckboxProps) {
  const { t } = useTranslation("studentPerformance");
  const subtitle = otherGroupName && t("groups.inGroup", { name: otherGroupName });
  return (
    <Touchable
      role="checkbox"
      label={joinDetails(name, subtitle)}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={name} />
      <Column isFlexible>
        <Text variant="subtitle" numberOfLines={2}>
          {name}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        size={24}
        color={isChecked ? "accent" : "muted"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
});
