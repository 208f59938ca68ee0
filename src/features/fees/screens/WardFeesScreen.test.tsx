import { parentLinks } from "@tarang/domain/auth";
import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildParentLink, CLASSMATE, PARENT } from "../../../../tests/support/factories";
import { selectedWardStore } from "../../auth";
import { WardFeesScreen } from "./WardFeesScreen";

test("opens on the ward that was selected on Home", async () => {
  selectedWardStore.set(CLASSMATE.id);

  await renderScreen(WardFeesScreen, {
    user: PARENT,
    documents: [[parentLinks, buildParentLink(), buildParentLink(PARENT, CLASSMATE)]],
  });

  expect(await screen.findByRole("checkbox", { name: "Kabir" })).toBeChecked();
});
