import { shareAsync } from "expo-sharing";
import { phoneSharing } from "./phoneSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({}));

test("a slash in a shared file's name does not become a directory", async () => {
  await phoneSharing.shareTextFile({ fileName: "11/12.csv", mime: "text/csv", text: "a" });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/shared\/11-12\.csv$/), {
    mimeType: "text/csv",
  });
});
