import { assertUploadAllowed, MAX_IMAGE_BYTES, MAX_PDF_BYTES, PDF_MIME } from "./attachment";

describe.each([
  ["image/jpeg", MAX_IMAGE_BYTES, "imageTooLarge"],
  [PDF_MIME, MAX_PDF_BYTES, "pdfTooLarge"],
])("%s", (mime, maxBytes, code) => {
  test("is allowed at the size limit", () => {
    expect(() => assertUploadAllowed({ mime, sizeBytes: maxBytes })).not.toThrow();
  });

  test("is refused one byte over the limit", () => {
    expect(() => assertUploadAllowed({ mime, sizeBytes: maxBytes + 1 })).toThrow(code);
  });
});
