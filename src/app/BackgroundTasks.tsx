import type { Role } from "@tarang/domain/common";
import { useAccountSync } from "../features/auth";
import { ChatSync } from "../features/chat";
import { DoubtSync } from "../features/doubts";
import { PaymentRecovery } from "../features/fees";
import { NotificationSync } from "../features/notifications";
import { AnswerSync } from "../features/online-tests";
import { WatchProgressSync } from "../features/recordings";
import { TestDraftSync } from "../features/test-builder";

/** Work that goes on whichever screen is open. It is mounted after the first screen. */
export function BackgroundTasks({ role }: { role: Role }) {
  useAccountSync();
  return (
    <>
      <NotificationSync />
      {role === "student" && <AnswerSync />}
      {role === "student" && <WatchProgressSync />}
      {role !== "teacher" && <PaymentRecovery />}
      {role !== "parent" && <DoubtSync />}
      {role !== "student" && <ChatSync />}
      {role === "teacher" && <TestDraftSync />}
    </>
  );
}
