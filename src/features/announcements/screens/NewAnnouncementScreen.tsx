import { announcementContentSchema, type AnnouncementLink } from "@tarang/domain/announcements";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Footer,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  SelectField,
} from "../../../components/ui";
import { useSchemaForm } from "../../../lib/form";
import { joinDetails } from "../../../lib/format";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { CreateBatchPrompt, useCurrentBatches, type BatchSummary } from "../../courses";
import { ContentFields } from "../components/ContentFields";
import { LinkField } from "../components/LinkField";
import { useCreatePost } from "../hooks/posts";

/** Not a valid batch id. */
const ALL_BATCHES = "*";

interface ComposerProps {
  batches: BatchSummary[];
  initialBatchId: string | undefined;
}

function Composer({ batches, initialBatchId }: ComposerProps) {
  const { t } = useTranslation("announcements");
  const form = useSchemaForm(announcementContentSchema, { kind: "update", title: "", body: "" });
  const [audience, setAudience] = useState(
    (batches.find(({ id }) => id === initialBatchId) ?? batches[0])?.id ?? ALL_BATCHES,
  );
  const [link, setLink] = useState<AnnouncementLink | null>(null);
  const createPost = useCreatePost();
  const { leaveWithToast } = useUnsavedChangesGuard(form.formState.isDirty || link !== null);
  const isForAllBatches = audience === ALL_BATCHES;

  function changeAudience(nextAudience: string) {
    // A test, a class or a file belongs to one batch.
    if (nextAudience !== audience && link?.target.name !== "Course") setLink(null);
    setAudience(nextAudience);
  }

  const finishPosting = ({ isRepetition }: { isRepetition: boolean }) =>
    leaveWithToast(t(isRepetition ? "postedEarlier" : "posted"));

  const submit = form.handleSubmit((content) => {
    const batchIds = isForAllBatches ? batches.map(({ id }) => id) : [audience];
    createPost.mutate(
      { ...content, batchIds, isForAllBatches, link },
      { onSuccess: finishPosting },
    );
  });

  const audienceOptions = [
    ...batches.map(({ id, name, courseTitle }) => ({
      value: id,
      label: joinDetails(name, courseTitle),
    })),
    { value: ALL_BATCHES, label: t("allBatches") },
  ];
  return (
    <>
      <ScrollContent>
        <SelectField
          label={t("form.audience")}
          options={audienceOptions}
          value={audience}
          onChange={changeAudience}
        />
        <ContentFields control={form.control} />
        <LinkField batchId={isForAllBatches ? null : audience} value={link} onChange={setLink} />
      </ScrollContent>
      <Footer>
        <Button
          icon="megaphone-outline"
          label={t("form.post")}
          isLoading={createPost.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

export function NewAnnouncementScreen({ route }: ScreenProps<"NewAnnouncement">) {
  const { t } = useTranslation("announcements");
  return (
    <Screen header={<Header title={t("new")} />}>
      <QueryView query={useCurrentBatches()}>
        {(batches) =>
          batches.length > 0 ? (
            <Composer batches={batches} initialBatchId={route.params.batchId} />
          ) : (
            <CreateBatchPrompt />
          )
        }
      </QueryView>
    </Screen>
  );
}
