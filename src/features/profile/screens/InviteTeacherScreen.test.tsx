import { invitations } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import { InviteTeacherScreen } from "./InviteTeacherScreen";

function buildInvitation(id, daysLeft) {
  const expiresAt = addDuration(new Date(), { days: daysLeft });
  return { id, inviterId: TEACHER.id, contact: `${id}@example.com`, expiresAt };
}

function renderInvitations(callables = {}) {
  return renderScreen(InviteTeacherScreen, {
    user: TEACHER,
    callables,
    documents: [
      [invitations, buildInvitation("pending", 3)],
      [invitations, buildInvitation("expired", -1)],
    ],
  });
}

test("an expired invitation is not listed", async () => {
  await renderInvitations();
  await screen.findByText("pending@example.com");

  expect(screen.queryByText("expired@example.com")).toBeNull();
});

test("a pending invitation can be cancelled", async () => {
  const cancelInvitation = jest.fn();
  await renderInvitations({ cancelInvitation });

  await pressButton("Remove pending@example.com");

  await waitFor(() => expect(cancelInvitation).toHaveBeenCalledWith({ invitationId: "pending" }));
});
