import type { Enrollment } from "@tarang/domain/courses";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  QueryList,
  SearchField,
  Sheet,
  Toolbar,
} from "../../../components/ui";
import { useRoster, type BatchSummary } from "../../courses";
import { ContactList } from "./ContactList";

/** The teacher picks a student, and then one of the student's parents. `batches` is not empty. */
export function StudentPicker({ batches }: { batches: BatchSummary[] }) {
  const { t } = useTranslation(["chat", "common"]);
  const [batchId, setBatchId] = useState(batches[0]?.id ?? "");
  const [searchText, setSearchText] = useState("");
  const [student, setStudent] = useState<Enrollment | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const students = useRoster(batchId, searchText);

  function pickStudent(enrollment: Enrollment) {
    setStudent(enrollment);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Toolbar>
        <SearchField label={t("picker.search")} value={searchText} onChangeText={setSearchText} />
        {batches.length > 1 && (
          <ChipRow>
            {batches.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === batchId}
                onPress={() => setBatchId(id)}
              />
            ))}
          </ChipRow>
        )}
      </Toolbar>
      <QueryList
        query={students}
        renderItem={(enrollment) => (
          <ListRow
            leading={<Avatar name={enrollment.studentName} />}
            title={enrollment.studentName}
            onPress={() => pickStudent(enrollment)}
          />
        )}
        empty={
          <EmptyState
            illustration="magnet"
            title={t("picker.emptyTitle")}
            message={t(searchText ? "common:noMatches" : "picker.emptyMessage")}
          />
        }
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t("picker.parentsOf", { name: student?.studentName })}
        onClose={() => setIsSheetOpen(false)}
      >
        {student && <ContactList studentId={student.studentId} />}
      </Sheet>
    </>
  );
}
