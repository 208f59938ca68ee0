import { getChatIntervalSec } from "./chat";
import { getQueuePosition } from "./room";

test.each([20, 200, 1000])(
  "after 180 messages, a chat of %i students is held to 300 messages an hour",
  (count) => {
    expect((count * 3600) / getChatIntervalSec(count, 180)).toBe(300);
  },
);

test("the interval keeps growing while the chat stays busy", () => {
  expect([90, 180, 360].map((count) => getChatIntervalSec(20, count))).toEqual([120, 240, 480]);
});

test("a quiet chat has a shorter interval, which still grows with the class", () => {
  expect([2, 20, 200].map((count) => getChatIntervalSec(count, 0))).toEqual([5, 24, 240]);
});

test.each([
  ["the first hand", 10, 1],
  ["the second hand", 20, 2],
  ["a hand that the room does not hold yet", 30, 3],
])("the queue position of %s", (_description, raisedAtMs, position) => {
  expect(getQueuePosition([new Date(10), new Date(20)], new Date(raisedAtMs))).toBe(position);
});
