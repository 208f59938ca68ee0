import { announcements, type Announcement } from "@tarang/domain/announcements";
import { addDuration, joinIds } from "@tarang/domain/common";
import { isEqual } from "es-toolkit";
import { getDocument, type Change, type Context } from "../core";
import { listActiveStudentIds } from "../courses";
import { notifyUsers, reviseNotice, withdrawNotice, type Notice } from "../notifications";

const MAX_DELIVERY_DELAY = { days: 7 };

/** One notice for all batches of a post, so that a student of two batches gets it once. */
function buildNotice(announcement: Announcement): Notice {
  const { id, teacherId, postId, batchId, title, body, link } = announcement;
  return {
    // The teacher's id keeps one teacher from revising or withdrawing another's post.
    id: joinIds("announcement", teacherId, postId),
    audienceId: batchId,
    category: "announcements",
    text: { en: { title, body }, hi: { title, body } },
    target: link?.target ?? { name: "Announcement", params: { announcementId: id } },
  };
}

/** Brings the inboxes in line with a posted, edited or deleted announcement. */
export async function deliverAnnouncement(context: Context, change: Change<Announcement>) {
  const written = change.after ?? change.before;
  if (written === null) return;
  const notice = buildNotice(written);
  const isNew = change.before === null;
  const isRecent = addDuration(written.createdAt, MAX_DELIVERY_DELAY) > context.getNow();

  if (isNew && isRecent && (await getDocument(context, announcements, change.id))) {
    await notifyUsers(context, notice, () => listActiveStudentIds(context, written.batchId));
  }

  // Read after the delivery, which an edit or a deletion may have overtaken.
  const current = await getDocument(context, announcements, change.id);
  if (current === null) return withdrawNotice(context, notice.id);
  const currentNotice = buildNotice(current);
  if (!isNew || !isEqual(currentNotice.text, notice.text)) {
    await reviseNotice(context, currentNotice);
  }
}
