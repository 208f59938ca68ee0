import { addDuration, AppError } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { materials, materialViews } from "@tarang/domain/material";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, STUDENT, TEACHER } from "../../../../tests/support/factories";
import { buildMaterial } from "../../../../tests/support/material/factories";
import { AccountStorage } from "../../../lib/accountStorage";
import { EditMaterialScreen } from "./EditMaterialScreen";
import { MaterialScreen } from "./MaterialScreen";
import { ReplaceMaterialScreen } from "./ReplaceMaterialScreen";
import { UploadMaterialScreen } from "./UploadMaterialScreen";

const MATERIAL = buildMaterial();
const OPTIONS = { params: { materialId: MATERIAL.id }, documents: [[materials, MATERIAL]] };

test("opening material records the view", async () => {
  const { database } = await renderScreen(MaterialScreen, OPTIONS);

  await waitFor(async () =>
    expect(await database.getDocument(materialViews, `${BATCH.id}_${STUDENT.id}`)).toMatchObject({
      fileKeys: [MATERIAL.fileKey],
    }),
  );
});

test("a saved copy that is newer than the cached document is not replaced", async () => {
  const updatedAt = addDuration(MATERIAL.updatedAt, { days: 1 });
  const savedCopy = { ...MATERIAL, fileKey: "newerFile", updatedAt };
  await new AccountStorage(STUDENT.id).writeValue(`saved-material:${MATERIAL.id}`, savedCopy);

  const { services } = await renderScreen(MaterialScreen, OPTIONS);

  await waitFor(() => expect(services.mediaStore.load).toHaveBeenCalledWith(savedCopy.fileKey));
  expect(services.mediaStore.load).not.toHaveBeenCalledWith(MATERIAL.fileKey);
});

test("removed material shows as unavailable", async () => {
  await renderScreen(MaterialScreen, { ...OPTIONS, documents: [] });

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});

test("renaming changes only the title", async () => {
  const { database } = await renderScreen(EditMaterialScreen, { ...OPTIONS, user: TEACHER });

  await fillField("Title", "Rolling, part 1");
  await pressButton("Save");

  await screen.findByText("Changes saved");
  expect(await database.getDocument(materials, MATERIAL.id)).toEqual({
    ...MATERIAL,
    title: "Rolling, part 1",
  });
});

test("replacing stores the new file and releases the old one", async () => {
  const { database, services } = await renderScreen(ReplaceMaterialScreen, {
    ...OPTIONS,
    user: TEACHER,
  });
  await pressButton("PDF");
  await screen.findByText("notes.pdf");

  await pressButton("Replace file");

  await screen.findByText("File replaced");
  const [{ fileKey }] = services.mediaStore.upload.mock.lastCall;
  expect(await database.getDocument(materials, MATERIAL.id)).toMatchObject({ fileKey });
  expect(services.mediaStore.remove).toHaveBeenCalledWith(MATERIAL.fileKey);
});

describe("uploading", () => {
  async function uploadPdf(addMaterials) {
    await renderScreen(UploadMaterialScreen, {
      user: TEACHER,
      params: { batchId: BATCH.id },
      documents: [[batches, BATCH]],
      callables: { addMaterials },
    });
    await pressButton("Chapter, Select");
    await pressRole("radio", "Gravitation");
    await pressButton("PDF");
    await pressButton("Upload 1 file");
  }

  test("asks the server to add the file to the batch", async () => {
    const addMaterials = jest.fn();

    await uploadPdf(addMaterials);

    await screen.findByText(/shared/);
    expect(addMaterials.mock.lastCall[0]).toMatchObject({
      batchId: BATCH.id,
      chapter: "Gravitation",
      files: [{ title: "notes" }],
    });
  });

  test("to a full batch gives the limit, and keeps the draft", async () => {
    await uploadPdf(() => Promise.reject(new AppError("materialLimitReached", { limit: 300 })));

    expect(await screen.findByText(/300/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("notes")).toBeOnTheScreen();
  });
});
