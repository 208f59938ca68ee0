import { postingSuspensions } from "@tarang/domain/auth";
import { chatThreads } from "@tarang/domain/chat";
import { addDuration, joinIds } from "@tarang/domain/common";
import { doubts } from "@tarang/domain/doubts";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { isAllowed, setUpRules } from "../support/backend";
import { buildChatMessage, buildThread } from "../support/chat/factories";
import { buildDoubt, buildDoubtReply } from "../support/doubts/factories";
import { PARENT, STUDENT, TEACHER } from "../support/factories";

const rules = setUpRules();

describe.each([
  ["doubts", STUDENT, buildDoubt],
  ["doubtReplies", TEACHER, buildDoubtReply],
  ["chatMessages", PARENT, buildChatMessage],
])("a post to %s", (collectionName, author, buildPost) => {
  async function canPostWithSuspension(remainingMin) {
    await rules.backend.save(doubts, buildDoubt());
    await rules.backend.save(chatThreads, buildThread());
    await rules.backend.save(postingSuspensions, {
      id: joinIds(collectionName, author.id),
      userId: author.id,
      expiresAt: addDuration(new Date(), { minutes: remainingMin }),
    });
    const { id, ...fields } = buildPost({ id: "created", createdAt: serverTimestamp() });
    return isAllowed(setDoc(doc(rules.connectAs(author), collectionName, id), fields));
  }

  test("is denied while its author is suspended", async () => {
    expect(await canPostWithSuspension(10)).toBe(false);
  });

  test("is allowed once the suspension has expired", async () => {
    expect(await canPostWithSuspension(-10)).toBe(true);
  });
});
