import { addDuration } from "@tarang/domain/common";
import {
  classChatStates,
  classMessages,
  classPolls,
  classRooms,
  handRaises,
  pollVotes,
} from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import {
  collection,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from "firebase/firestore";
import { access } from "../access/live-class";
import { ACTORS } from "../support/actors";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { CLASSMATE, STUDENT, TEACHER } from "../support/factories";
import {
  buildChatState,
  buildClassMessage,
  buildHand,
  buildPoll,
  buildRoom,
} from "../support/live-class/factories";
import { buildLiveSession } from "../support/sessions/factories";

const rules = setUpRules();
const { backend } = rules;
const session = buildLiveSession();

describeCollectionAccess(rules, access);

function commitAs(user, ...writes) {
  const firestore = rules.connectAs(user);
  const batch = writeBatch(firestore);
  for (const [{ name }, { id, ...fields }] of writes) batch.set(doc(firestore, name, id), fields);
  return isAllowed(batch.commit());
}

describe.each([handRaises, classChatStates, pollVotes])("$name", ({ name }) => {
  test.each([
    [STUDENT.name, true, STUDENT],
    [CLASSMATE.name, false, CLASSMATE],
  ])("listing a student's own documents as %s is allowed: %s", async (_name, expected, user) => {
    const own = query(
      collection(rules.connectAs(user), name),
      where("studentId", "==", STUDENT.id),
    );

    expect(await isAllowed(getDocsFromServer(own))).toBe(expected);
  });
});

describe("in a live class", () => {
  beforeEach(() => backend.save(sessions, session));

  describe("a hand", () => {
    function raiseHand(fields = {}) {
      const hand = buildHand(session, STUDENT, { raisedAt: serverTimestamp(), ...fields });
      return rules.tryCountedWrite(STUDENT, "set", handRaises.name, hand, "handRaise");
    }

    test("can be raised again after it was lowered", async () => {
      await backend.save(handRaises, buildHand(session, STUDENT, { state: "lowered" }));

      expect(await raiseHand()).toBe(true);
    });

    test.each([
      ["admit itself", { state: "admitted" }],
      ["claim an earlier time", { raisedAt: new Date(0) }],
      ["carry another name", { studentName: CLASSMATE.name }],
      ["belong to a classmate", { id: `${session.id}_${CLASSMATE.id}` }],
    ])("cannot %s", async (_description, fields) => {
      expect(await raiseHand(fields)).toBe(false);
    });

    test("cannot be raised again without a count", async () => {
      const hand = await backend.save(
        handRaises,
        buildHand(session, STUDENT, { state: "lowered" }),
      );
      const raised = { ...hand, state: "raised", raisedAt: serverTimestamp() };

      expect(await commitAs(STUDENT, [handRaises, raised])).toBe(false);
    });

    test("cannot admit itself while it waits", async () => {
      const hand = await backend.save(handRaises, buildHand(session, STUDENT));

      expect(await commitAs(STUDENT, [handRaises, { ...hand, state: "admitted" }])).toBe(false);
    });

    test("cannot be raised once the class has ended", async () => {
      await backend.save(sessions, { ...session, status: "ended" });

      expect(await raiseHand()).toBe(false);
    });
  });

  test("the teacher's message is refused once the class has ended", async () => {
    await backend.save(sessions, { ...session, status: "ended" });
    const message = buildClassMessage(session, TEACHER, { createdAt: serverTimestamp() });

    expect(
      await rules.tryCountedWrite(
        TEACHER,
        "set",
        classMessages.name,
        message,
        "teacherClassMessage",
      ),
    ).toBe(false);
  });

  describe("a student's message", () => {
    const createWrites = (author = STUDENT, fields = {}) => [
      [
        classChatStates,
        buildChatState(session, author, {
          lastMessageId: "message1",
          lastMessageAt: serverTimestamp(),
        }),
      ],
      [
        classMessages,
        buildClassMessage(session, author, { createdAt: serverTimestamp(), ...fields }),
      ],
    ];
    const sendMessage = (fields = {}) => commitAs(STUDENT, ...createWrites(STUDENT, fields));

    async function arrangeLastMessage(ageSec, chatIntervalSec) {
      const lastMessageAt = addDuration(new Date(), { seconds: -ageSec });
      await backend.save(classRooms, buildRoom(session, { chatIntervalSec }));
      await backend.save(classChatStates, buildChatState(session, STUDENT, { lastMessageAt }));
    }

    test("is accepted together with its chat state", async () => {
      expect(await sendMessage()).toBe(true);
    });

    test("is accepted after the room's interval", async () => {
      await arrangeLastMessage(61, 60);

      expect(await sendMessage()).toBe(true);
    });

    test("is refused within the room's interval", async () => {
      await arrangeLastMessage(20, 60);

      expect(await sendMessage()).toBe(false);
    });

    test("cannot bring a second message in the same commit", async () => {
      const [, secondMessage] = createWrites(STUDENT, { id: "message2" });

      expect(await commitAs(STUDENT, ...createWrites(), secondMessage)).toBe(false);
    });

    test("is refused while the student is silenced", async () => {
      await backend.save(classChatStates, buildChatState(session, STUDENT, { isSilenced: true }));

      expect(await sendMessage()).toBe(false);
    });

    test("is refused while chat is off", async () => {
      await backend.save(sessions, { ...session, isChatOpen: false });

      expect(await sendMessage()).toBe(false);
    });

    test("is refused without an active enrollment", async () => {
      expect(await commitAs(ACTORS.unpaid, ...createWrites(ACTORS.unpaid))).toBe(false);
    });

    test.each([
      ["301 characters", { text: "a".repeat(301) }],
      ["the teacher's name", { authorName: "Meera Iyer" }],
      ["a time of its own", { createdAt: new Date() }],
      ["another batch", { batchId: "batch2" }],
    ])("is refused with %s", async (_description, fields) => {
      expect(await sendMessage(fields)).toBe(false);
    });
  });

  describe("a vote", () => {
    const vote = (optionIndex) =>
      commitAs(STUDENT, [
        pollVotes,
        { id: `poll1_${STUDENT.id}`, pollId: "poll1", studentId: STUDENT.id, optionIndex },
      ]);

    test("is refused for an option that the poll lacks", async () => {
      await backend.save(classPolls, buildPoll(session));

      expect(await vote(2)).toBe(false);
    });

    test("is refused once the poll is closed", async () => {
      await backend.save(classPolls, buildPoll(session, { isOpen: false }));

      expect(await vote(0)).toBe(false);
    });
  });
});
