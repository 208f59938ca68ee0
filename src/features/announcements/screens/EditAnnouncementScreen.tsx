import { announcementContentSchema, type Announcement } from "@tarang/domain/announcements";
import { useTranslation } from "react-i18next";
import {
  Button,
  Footer,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { ContentFields } from "../components/ContentFields";
import { useAnnouncement } from "../hooks/announcements";
import { useUpdatePost } from "../hooks/posts";

function EditForm({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation(["announcements", "common"]);
  const { kind, title, body } = announcement;
  const form = useSchemaForm(announcementContentSchema, { kind, title, body });
  const updatePost = useUpdatePost(announcement);
  const { leaveWithToast } = useUnsavedChangesGuard(form.formState.isDirty);

  const finishEditing = () => leaveWithToast(t("edit.saved"));

  const submit = form.handleSubmit((content) =>
    updatePost.mutate(content, { onSuccess: finishEditing }),
  );
  return (
    <>
      <ScrollContent>
        <ContentFields control={form.control} />
        <Text variant="caption" color="muted">
          {t("edit.hint")}
        </Text>
      </ScrollContent>
      <Footer>
        <Button label={t("common:save")} isLoading={updatePost.isPending} onPress={submit} />
      </Footer>
    </>
  );
}

export function EditAnnouncementScreen({ route }: ScreenProps<"EditAnnouncement">) {
  const { t } = useTranslation("announcements");
  return (
    <Screen header={<Header title={t("edit.title")} />}>
      <QueryView query={useAnnouncement(route.params.announcementId)}>
        {(announcement) => <EditForm announcement={announcement} />}
      </QueryView>
    </Screen>
  );
}
