import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  Section,
} from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { useWardLinks } from "../../auth";
import { useCurrentBatches } from "../../courses";
import { ContactList } from "../components/ContactList";
import { StudentPicker } from "../components/StudentPicker";
import { useChatRole } from "../hooks/threads";

function WardTeachers() {
  const { t } = useTranslation(["chat", "parents"]);
  const navigation = useAppNavigation();
  return (
    <QueryView query={useWardLinks()}>
      {(links) => (
        <ScrollContent>
          {links.map(({ studentId, studentName }) => (
            <Section key={studentId} title={t("picker.teachersOf", { name: studentName })}>
              <ContactList studentId={studentId} />
            </Section>
          ))}
          {links.length === 0 && (
            <EmptyState
              illustration="orbit"
              title={t("noWard.title")}
              message={t("noWard.message")}
              action={{
                label: t("parents:link.title"),
                onPress: () => navigation.navigate("LinkWard"),
              }}
            />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}

function BatchStudents() {
  const { t } = useTranslation("chat");
  return (
    <QueryView query={useCurrentBatches()}>
      {(batches) =>
        batches.length > 0 ? (
          <StudentPicker batches={batches} />
        ) : (
          <EmptyState
            illustration="orbit"
            title={t("picker.emptyTitle")}
            message={t("picker.emptyMessage")}
          />
        )
      }
    </QueryView>
  );
}

function NewChatContent({ studentId }: { studentId: string | undefined }) {
  const role = useChatRole();
  if (studentId === undefined) return role === "parent" ? <WardTeachers /> : <BatchStudents />;
  return (
    <ScrollContent>
      <ContactList studentId={studentId} />
    </ScrollContent>
  );
}

export function NewChatScreen({ route }: ScreenProps<"NewChat">) {
  const { t } = useTranslation("chat");
  return (
    <Screen header={<Header title={t(`list.${useChatRole()}.action`)} />}>
      <NewChatContent studentId={route.params.studentId} />
    </Screen>
  );
}
