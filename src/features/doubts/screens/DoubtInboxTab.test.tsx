import { addDuration } from "@tarang/domain/common";
import { doubts } from "@tarang/domain/doubts";
import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildDoubt } from "../../../../tests/support/doubts/factories";
import { TEACHER } from "../../../../tests/support/factories";
import { DoubtInboxTab } from "./DoubtInboxTab";

function buildAgedDoubt(id, ageHours, fields = {}) {
  const createdAt = addDuration(new Date(), { hours: -ageHours });
  return buildDoubt({ id, text: `Doubt: ${id}`, createdAt, ...fields });
}

function renderInbox() {
  const stored = [
    buildAgedDoubt("answered", 9, { status: "answered" }),
    buildAgedDoubt("newer", 2, { chapter: "Waves" }),
    buildAgedDoubt("older", 5),
    buildAgedDoubt("followUp", 1, { isFollowUp: true }),
  ];
  return renderScreen(DoubtInboxTab, { user: TEACHER, documents: [[doubts, ...stored]] });
}

function listShownIds() {
  return screen.getAllByText(/^Doubt: /).map((text) => text.props.children.replace("Doubt: ", ""));
}

test("follow-ups lead, then the oldest unanswered doubts, then the answered ones", async () => {
  await renderInbox();

  await waitFor(() => expect(listShownIds()).toEqual(["followUp", "older", "newer", "answered"]));
});

test("the chapter filter leaves only that chapter's doubts", async () => {
  await renderInbox();

  await pressButton("All chapters");
  await pressRole("radio", "Waves");

  await waitFor(() => expect(listShownIds()).toEqual(["newer"]));
});
