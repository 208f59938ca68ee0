import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { ScrollView } from "react-native";
import "../../i18n";
import { darkColors, ThemeProvider } from "../../theme";
import { FormulaField, FormulaText } from ".";
import { FormulaSvg } from "./FormulaSvg";

function EditableField() {
  const [text, setText] = useState("");
  return <FormulaField label="Question" value={text} onChangeText={setText} />;
}

test("a formula is drawn in the theme's text colour", () => {
  render(
    <ThemeProvider scheme="dark">
      <FormulaText text="Find $\overrightarrow{ABC}$" />
    </ThemeProvider>,
  );

  expect(screen.UNSAFE_getByType(FormulaSvg.type).props.color).toBe(darkColors.text);
});

test("invalid TeX shows its source", () => {
  render(<FormulaText text="Find $\frac{1}{$ now" />);

  expect(screen.getByText("Find $\\frac{1}{$ now")).toBeOnTheScreen();
});

test("a formula wider than the screen scrolls", () => {
  render(<FormulaText text={`So $${"a + ".repeat(30)}b$`} />);

  expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
});

test("tapping a symbol shows it in the preview", () => {
  render(<EditableField />);

  fireEvent(screen.getByLabelText("Question"), "focus");
  fireEvent.press(screen.getByRole("button", { name: "Insert theta" }));

  expect(screen.getAllByLabelText("\\theta")).not.toHaveLength(0);
});
