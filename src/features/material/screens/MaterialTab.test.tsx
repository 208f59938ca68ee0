import { AppError } from "@tarang/domain/common";
import { materials, materialViews } from "@tarang/domain/material";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, STUDENT, TEACHER } from "../../../../tests/support/factories";
import { buildMaterial } from "../../../../tests/support/material/factories";
import { MaterialTab } from "./MaterialTab";

const ROLLING = buildMaterial();
const FRICTION = buildMaterial({ fileKey: "file2", title: "Friction", chapter: "Laws of motion" });
const VIEWS = { id: `${BATCH.id}_${STUDENT.id}`, fileKeys: [FRICTION.fileKey] };

const findButton = (name) => screen.findByRole("button", { name });

function renderTab(user = STUDENT) {
  const documents = [
    [materials, ROLLING, FRICTION],
    [materialViews, VIEWS],
  ];
  return renderScreen(() => <MaterialTab batch={BATCH} />, { user, documents });
}

test("only material that the student has not opened is new", async () => {
  await renderTab();

  expect(await findButton(/^Rolling notes.*New$/)).toBeOnTheScreen();
  expect(screen.getAllByText("New")).toHaveLength(1);
});

test("a search by chapter hides the other chapters", async () => {
  await renderTab();

  await fillField("Search material", "laws");

  await waitFor(() => expect(screen.queryByText("Rolling notes")).not.toBeOnTheScreen());
  expect(screen.getByText("Friction")).toBeOnTheScreen();
});

test("saving pins the file on the phone", async () => {
  const { services } = await renderTab();

  await pressButton("Save Friction for offline");

  expect(await findButton("Remove Friction from this phone")).toBeOnTheScreen();
  expect(services.fileCache.setPinned).toHaveBeenCalledWith(FRICTION.fileKey, true);
});

test("a download that is cut off does not show as saved", async () => {
  const { services } = await renderTab();
  services.mediaStore.load.mockRejectedValue(new AppError("unreachable"));

  await pressButton("Save Friction for offline");

  expect(await screen.findByText(/Couldn't reach Tarang/)).toBeOnTheScreen();
  expect(await findButton("Save Friction for offline")).toBeOnTheScreen();
});

test("removing a saved copy frees its file", async () => {
  const { services } = await renderTab();
  await pressButton("Save Friction for offline");

  await pressButton("Remove Friction from this phone");
  await pressButton("Remove");

  await waitFor(() => expect(services.fileCache.remove).toHaveBeenCalledWith(FRICTION.fileKey));
});

test("the teacher removes material after confirming", async () => {
  const { database } = await renderTab(TEACHER);

  await pressButton("More options: Friction");
  await pressButton("Remove");
  await screen.findByText("Remove “Friction”?");
  await pressButton("Remove");

  await waitFor(async () => expect(await database.getDocument(materials, FRICTION.id)).toBeNull());
});
