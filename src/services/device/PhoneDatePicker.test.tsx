import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderScreen } from "../../../tests/support/app/renderScreen";
import { PhoneDatePicker } from "./PhoneDatePicker";

jest.mock("@react-native-community/datetimepicker", () => () => null);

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
