import { deriveDue } from "./enrollmentState";
import type { FeeDue } from "./feeDue";
import type { Payment } from "./payment";

const DUE = { id: "due1", status: "due", isOpen: true, remindAt: null } as FeeDue;
const PENDING_PAYMENT = { feeDueId: DUE.id, status: "pending" } as Payment;

function deriveStatus(due: FeeDue) {
  return deriveDue(due, [PENDING_PAYMENT], true, new Date()).status;
}

test("a pending payment makes its due processing", () => {
  expect(deriveStatus(DUE)).toBe("processing");
});

test("a pending payment leaves the student's other dues", () => {
  expect(deriveStatus({ ...DUE, id: "due2" })).toBe("due");
});

test("a pending payment leaves a due that was settled meanwhile", () => {
  expect(deriveStatus({ ...DUE, status: "paid_offline" })).toBe("paid_offline");
});
