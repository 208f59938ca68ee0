import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { STUDENT } from "../../../../tests/support/factories";
import { buildMaterial } from "../../../../tests/support/material/factories";
import { AccountStorage } from "../../../lib/accountStorage";
import { SavedMaterialScreen } from "./SavedMaterialScreen";

const MATERIAL = buildMaterial();

test("a removal is confirmed by a toast after its row has gone", async () => {
  await new AccountStorage(STUDENT.id).writeValue(`saved-material:${MATERIAL.id}`, MATERIAL);
  const { services } = await renderScreen(SavedMaterialScreen);
  let finishFileRemoval;
  jest
    .spyOn(services.fileCache, "remove")
    .mockReturnValue(new Promise((resolve) => (finishFileRemoval = resolve)));
  await pressButton(`Remove ${MATERIAL.title} from this phone`);
  await pressButton("Remove");
  await screen.findByText("Nothing saved yet");

  await act(async () => finishFileRemoval());

  expect(await screen.findByText("Removed from this phone")).toBeOnTheScreen();
});
