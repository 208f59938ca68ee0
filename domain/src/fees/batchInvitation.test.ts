import fc from "fast-check";
import { parseContactList } from "./batchInvitation";

test.each([
  ["98765 43210", ["+919876543210"]],
  ["1. Kabir Rao - +91 98765-43210", ["+919876543210"]],
  ["17\tKabir\t919876543210", ["+919876543210"]],
  ["7 9876543210", ["+919876543210"]],
  ["Diya <Diya.P@Example.com>", ["diya.p@example.com"]],
  ["9876543210 9123456780", ["+919876543210", "+919123456780"]],
  ["9876543210@example.com", ["9876543210@example.com"]],
  ["09876543210\r\n+919876543210", ["+919876543210"]],
])("%j holds %j", (text, contacts) => {
  expect(parseContactList(text)).toEqual({ contacts, unparsedLines: [] });
});

test.each(["Name, Phone", "Aman 98765", "98765432101", "+44 7911 123456"])(
  "%j is reported as unread",
  (line) => {
    expect(parseContactList(line)).toEqual({ contacts: [], unparsedLines: [line] });
  },
);

test("every number of a one-per-line list is found", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 6e9, max: 1e10 - 1 })), (numbers) => {
      expect(parseContactList(numbers.join("\n")).contacts).toEqual(
        numbers.map((number) => `+91${number}`),
      );
    }),
    { seed: 1 },
  );
});
