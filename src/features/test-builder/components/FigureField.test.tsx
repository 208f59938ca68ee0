import { screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { FigureField } from "./FigureField";

/** Picks a figure, and resolves once its upload has become the question's `imageKey`. */
async function addFigure() {
  const onRender = jest.fn();
  function Question() {
    const [imageKey, setImageKey] = useState(null);
    onRender(imageKey);
    return <FigureField imageKey={imageKey} onChange={setImageKey} onPendingChange={() => {}} />;
  }
  const { services } = await renderScreen(Question);
  services.filePicker.pickImages.mockResolvedValueOnce([{ uri: "file:///a", name: "a" }]);
  await pressButton("Add a figure");
  await waitFor(() => expect(onRender).toHaveBeenLastCalledWith(expect.any(String)));
  return onRender;
}

test("a figure that was just added can be removed", async () => {
  const onRender = await addFigure();

  await pressButton(/^Remove /);

  await waitFor(() => expect(onRender).toHaveBeenLastCalledWith(null));
  expect(screen.getByRole("button", { name: "Add a figure" })).toBeOnTheScreen();
});
