import { fireEvent, render, screen } from "@testing-library/react-native";
import { z } from "zod";
import { FormTextField } from "../components/ui";
import { useSchemaForm } from "./form";

const schema = z.object({ title: z.string() });

function TitleForm({ storedTitle }) {
  const { control } = useSchemaForm(schema, { title: storedTitle });
  return <FormTextField control={control} name="title" label="Title" />;
}

test("an untouched form takes the server's values in place of the saved ones", () => {
  render(<TitleForm storedTitle="Saved" />);

  screen.rerender(<TitleForm storedTitle="From the server" />);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("From the server");
});

test("an edited form keeps what was typed", () => {
  render(<TitleForm storedTitle="Saved" />);
  fireEvent.changeText(screen.getByLabelText("Title"), "Typed");

  screen.rerender(<TitleForm storedTitle="From the server" />);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Typed");
});
