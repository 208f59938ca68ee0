import { screen } from "@testing-library/react-native";
import { pressButton, pressRole } from "../../tests/support/app/actions";
import { renderScreen } from "../../tests/support/app/renderScreen";
import { CALLABLES, DOCUMENTS } from "../../tests/support/app/sampleClass";
import { BATCH } from "../../tests/support/factories";
import { Button } from "../components/ui";
import { BatchScreen } from "./BatchScreen";

const params = { batchId: BATCH.id, tab: "sessions" };

function ScreenWithLink({ route, navigation }) {
  return (
    <>
      <BatchScreen route={route} />
      <Button label="All classes" onPress={() => navigation.popTo(route.name, params)} />
    </>
  );
}

test("returning to the batch with a tab parameter selects that tab", async () => {
  await renderScreen(ScreenWithLink, { params, documents: DOCUMENTS, callables: CALLABLES });
  await pressRole("tab", "Material");
  await screen.findByRole("tab", { name: "Material", selected: true });

  await pressButton("All classes");

  expect(await screen.findByRole("tab", { name: "Sessions" })).toBeSelected();
});
