import { AppError } from "@tarang/domain/common";
import { BYTES_PER_MB, PDF_MIME } from "@tarang/domain/files";
import { act, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../tests/support/app/actions";
import { renderScreen } from "../../../tests/support/app/renderScreen";
import { AttachmentPicker, useAttachmentDrafts } from ".";

const buildImages = (...names) => names.map((name) => ({ uri: `file:///${name}`, name }));

async function renderPicker(options = {}) {
  const onRender = jest.fn();
  function Form() {
    const drafts = useAttachmentDrafts({
      kind: "submission",
      maxCount: 3,
      accept: "imagesOrOnePdf",
      ...options,
    });
    onRender(drafts);
    return <AttachmentPicker drafts={drafts} />;
  }
  const { services } = await renderScreen(Form);
  const getDrafts = () => onRender.mock.lastCall[0];
  return {
    services,
    getDrafts,
    listNames: () => getDrafts().attachments.map(({ name }) => name),
    async pickImages(...names) {
      services.filePicker.pickImages.mockResolvedValueOnce(buildImages(...names));
      await act(() => getDrafts().pick("gallery"));
    },
  };
}

test("a refused camera leads to the phone's settings", async () => {
  const { services } = await renderPicker();
  services.filePicker.requestPermission.mockResolvedValue(false);

  await pressButton("Camera");
  await pressButton("Open settings");

  await waitFor(() => expect(services.links.openSettings).toHaveBeenCalled());
  expect(services.filePicker.pickImages).not.toHaveBeenCalled();
});

test("photos beyond the limit are left out, with the reason", async () => {
  const { pickImages, listNames } = await renderPicker();

  await pickImages("a", "b", "c", "d");

  expect(listNames()).toEqual(["a", "b", "c"]);
  expect(screen.getByText("You can add at most 3 here.")).toBeOnTheScreen();
});

test("an unreadable picture does not stop the others", async () => {
  const { services, pickImages, listNames } = await renderPicker();
  services.compressImage.mockRejectedValueOnce(new AppError("imageUnreadable"));

  await pickImages("a", "b");

  expect(listNames()).toEqual(["b"]);
});

test("a 26 MB PDF is refused when it is picked", async () => {
  const { services } = await renderPicker();
  const pdf = { uri: "file:///a", name: "a.pdf", mime: PDF_MIME, sizeBytes: 26 * BYTES_PER_MB };
  services.filePicker.pickPdfs.mockResolvedValue([pdf]);

  await pressButton("PDF");

  expect(await screen.findByText("A PDF can be at most 25 MB.")).toBeOnTheScreen();
});

test("a PDF is not offered beside photos where it must be alone", async () => {
  const { pickImages } = await renderPicker();

  await pickImages("a");

  expect(screen.queryByRole("button", { name: "PDF" })).toBeNull();
});

test("a photo can be moved later", async () => {
  const { pickImages, getDrafts, listNames } = await renderPicker();
  await pickImages("a", "b", "c");

  act(() => getDrafts().move(getDrafts().attachments[0].fileKey, 1));

  expect(listNames()).toEqual(["b", "a", "c"]);
});

test("each edit starts again from the picked photo", async () => {
  const { services, pickImages, getDrafts } = await renderPicker();
  await pickImages("a");
  const rotation = { type: "rotate" };

  await act(() => getDrafts().edit(getDrafts().attachments[0].fileKey, rotation));
  await act(() => getDrafts().edit(getDrafts().attachments[0].fileKey, rotation));

  expect(services.compressImage).toHaveBeenLastCalledWith(buildImages("a")[0], [
    rotation,
    rotation,
  ]);
});

test("the file whose upload failed is marked", async () => {
  const { services, pickImages, getDrafts } = await renderPicker();
  await pickImages("a", "b");
  services.mediaStore.upload
    .mockResolvedValueOnce("")
    .mockRejectedValueOnce(new AppError("imageUnreadable"));

  await act(() =>
    getDrafts()
      .uploadAll()
      .catch(() => {}),
  );

  expect(screen.getByLabelText("Photo 2 wasn't uploaded")).toBeOnTheScreen();
});

test("a retry uploads only the files that have not arrived", async () => {
  const { services, pickImages, getDrafts } = await renderPicker();
  const { upload } = services.mediaStore;
  await pickImages("a", "b");
  upload.mockResolvedValueOnce("").mockRejectedValueOnce(new AppError("unreachable"));
  await act(() => expect(getDrafts().uploadAll()).rejects.toThrow("unreachable"));

  await act(() => getDrafts().uploadAll());

  expect(upload.mock.calls.map(([file]) => file.name)).toEqual(["a", "b", "b"]);
});
