import { announcements } from "@tarang/domain/announcements";
import { addDuration } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { inboxItems } from "@tarang/domain/notifications";
import { ACTORS } from "../../support/actors";
import { buildAnnouncement } from "../../support/announcements/factories";
import { setUpBackend } from "../../support/backend";
import { buildBatch, buildEnrollment, CLASSMATE, STUDENT } from "../../support/factories";

const backend = setUpBackend();

async function postAnnouncement(announcement = buildAnnouncement()) {
  await backend.save(announcements, announcement);
  await backend.runTriggers(announcements, null, announcement);
  return announcement;
}

async function editAnnouncement(before, patch) {
  await backend.runTriggers(
    announcements,
    before,
    await backend.save(announcements, { ...before, ...patch }),
  );
}

async function deleteAnnouncement(announcement) {
  await backend.context.firestore.doc(`announcements/${announcement.id}`).delete();
  await backend.runTriggers(announcements, announcement, null);
}

async function listRecipientIds() {
  return (await backend.list(inboxItems)).map(({ userId }) => userId).sort();
}

async function getStudentItem() {
  return (await backend.list(inboxItems, { userId: STUDENT.id }))[0];
}

test("only the batch's active students get it", async () => {
  await postAnnouncement();

  expect(await listRecipientIds()).toEqual([STUDENT.id, CLASSMATE.id]);
});

test("a repeated trigger adds no items", async () => {
  const announcement = await postAnnouncement();

  await backend.runTriggers(announcements, null, announcement);

  expect(await listRecipientIds()).toHaveLength(2);
});

test("the item opens the linked target", async () => {
  const target = { name: "Test", params: { testId: "test1" } };

  await postAnnouncement(buildAnnouncement({ link: { title: "Mock test", target } }));

  expect((await getStudentItem()).target).toEqual(target);
});

test("without a link the item opens the announcement", async () => {
  const { id } = await postAnnouncement();

  expect((await getStudentItem()).target).toEqual({
    name: "Announcement",
    params: { announcementId: id },
  });
});

test("a student of two batches gets a post to all batches once", async () => {
  const secondBatch = buildBatch({ id: "batch2" });
  await backend.saveAll(
    enrollments,
    [STUDENT, ACTORS.unenrolled].map((student) => buildEnrollment(student, {}, secondBatch)),
  );

  await Promise.all([postAnnouncement(), postAnnouncement(buildAnnouncement({}, secondBatch))]);

  expect(await listRecipientIds()).toEqual([STUDENT.id, CLASSMATE.id, ACTORS.unenrolled.id]);
});

test("an edit changes the text in the inbox", async () => {
  await editAnnouncement(await postAnnouncement(), { title: "Mock test on Monday" });

  expect((await getStudentItem()).text.en.title).toBe("Mock test on Monday");
});

test("an edit that is handled before the post still reaches the inbox", async () => {
  const posted = buildAnnouncement();
  await editAnnouncement(posted, { title: "Mock test on Monday" });

  await backend.runTriggers(announcements, null, posted);

  expect((await getStudentItem()).text.en.title).toBe("Mock test on Monday");
});

test("a deletion removes its items and no others", async () => {
  await postAnnouncement(buildAnnouncement({ postId: "post2", title: "Holiday" }));

  await deleteAnnouncement(await postAnnouncement());

  expect((await backend.list(inboxItems)).map(({ text }) => text.en.title)).toEqual([
    "Holiday",
    "Holiday",
  ]);
});

test("a deletion that is handled before the post leaves no items", async () => {
  const announcement = buildAnnouncement();
  await deleteAnnouncement(announcement);

  await backend.runTriggers(announcements, null, announcement);

  expect(await listRecipientIds()).toEqual([]);
});

test("another teacher's post with the same id withdraws nothing", async () => {
  await postAnnouncement();
  const otherBatch = buildBatch({ id: "batch2", teacherId: ACTORS.otherTeacher.id });

  await deleteAnnouncement(buildAnnouncement({}, otherBatch));

  expect(await listRecipientIds()).toHaveLength(2);
});

test("an announcement from long ago notifies no one", async () => {
  await postAnnouncement(buildAnnouncement({ createdAt: addDuration(backend.now, { days: -8 }) }));

  expect(await listRecipientIds()).toEqual([]);
});
