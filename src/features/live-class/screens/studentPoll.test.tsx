import { classPolls } from "@tarang/domain/live-class";
import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { live, renderConnected } from "../../../../tests/support/app/liveClass";
import { buildPoll } from "../../../../tests/support/live-class/factories";

const poll = buildPoll(live);
const queryComposer = () => screen.queryByLabelText("Message the class");

async function renderPoll(height) {
  Dimensions.set({ window: { ...Dimensions.get("window"), height } });
  const result = await renderConnected({ documents: [[classPolls, poll]] });
  await screen.findByText(poll.question);
  return result;
}

test("a tall screen shows the chat under a poll", async () => {
  await renderPoll(844);

  expect(queryComposer()).toBeOnTheScreen();
});

test("on a short screen a poll covers the chat", async () => {
  await renderPoll(640);

  expect(queryComposer()).not.toBeOnTheScreen();
});

test("hiding the poll brings the chat back", async () => {
  await renderPoll(640);

  await pressButton("Hide poll");

  expect(queryComposer()).toBeOnTheScreen();
});

test("a hidden poll returns with its results", async () => {
  const { database } = await renderPoll(640);
  await pressButton("Hide poll");

  act(() => database.save(classPolls, { ...poll, isOpen: false, voteCounts: [3, 1] }));

  expect(await screen.findByText("75%")).toBeOnTheScreen();
});
