import { waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../tests/support/app/actions";
import { renderWithProviders } from "../../../tests/support/app/renderScreen";
import { useConfirm } from "../../lib/confirm";
import { Button } from "./Button";

const REQUEST = { title: "Sign out?", message: "Saved files are removed.", confirmLabel: "Yes" };

function ConfirmButton({ onAnswer }) {
  const confirm = useConfirm();
  return <Button label="Ask" onPress={() => void confirm(REQUEST).then(onAnswer)} />;
}

test("a confirmation that is replaced by another resolves to false", async () => {
  const onAnswer = jest.fn();
  await renderWithProviders(<ConfirmButton onAnswer={onAnswer} />);
  await pressButton("Ask");

  await pressButton("Ask");
  await pressButton("Yes");

  await waitFor(() => expect(onAnswer.mock.calls).toEqual([[false], [true]]));
});
