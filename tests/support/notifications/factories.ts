import type { InboxItem } from "@tarang/domain/notifications";
import { STUDENT } from "../factories";

export function buildInboxItem(fields: Partial<InboxItem> = {}): InboxItem {
  return {
    id: "item1",
    userId: STUDENT.id,
    category: "tests",
    text: {
      en: { title: "Weekly test 7 is open", body: "It closes at 9:00 pm." },
      hi: { title: "साप्ताहिक टेस्ट 7 खुल गया है", body: "यह रात 9 बजे बंद होगा।" },
    },
    target: { name: "Test", params: { testId: "test1" } },
    subjectUserId: null,
    isRead: false,
    createdAt: new Date(),
    ...fields,
  };
}
