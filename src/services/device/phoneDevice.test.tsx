import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { renderScreen } from "../../../tests/support/app/renderScreen";
import { PhoneDatePicker } from "./PhoneDatePicker";
import { phoneDocumentStore } from "./phoneDocumentStore";
import { phoneSharing } from "./phoneSharing";

jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({}));

test("a rewritten document reads as its latest text", async () => {
  await phoneDocumentStore.write("paper", "first");
  await phoneDocumentStore.write("paper", "second");

  expect(await phoneDocumentStore.read("paper")).toBe("second");
});

test("a cleared store holds no document", async () => {
  await phoneDocumentStore.write("paper", "text");

  await phoneDocumentStore.clear();

  expect(await phoneDocumentStore.read("paper")).toBeNull();
});

test("a slash in a shared file's name does not become a directory", async () => {
  await phoneSharing.shareTextFile({ fileName: "11/12.csv", mime: "text/csv", text: "a" });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/shared\/11-12\.csv$/), {
    mimeType: "text/csv",
  });
});

test("the date picker confirms the chosen date", async () => {
  const onConfirm = jest.fn();
  const chosenDate = new Date("2027-03-31T00:00:00Z");
  await renderScreen(() => (
    <PhoneDatePicker
      label="End date"
      mode="date"
      value={new Date()}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  ));

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, chosenDate);
  // Android's dialog has its own button.
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm).toHaveBeenCalledWith(chosenDate);
});
