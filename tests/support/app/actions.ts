import { fireEvent, screen } from "@testing-library/react-native";

// Each waits until its control is on the screen.

export async function pressRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressRole("button", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
