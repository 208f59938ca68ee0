import { formatContact, normalizeContact } from "./contact";

test.each(["98765 43210", "09876543210", "919876543210", "+91 98765-43210"])(
  "the phone number %s has one normalized form",
  (text) => {
    expect(normalizeContact(text)).toBe("+919876543210");
  },
);

test("an e-mail address ignores case and surrounding spaces", () => {
  expect(normalizeContact("  Meera@Example.COM ")).toBe("meera@example.com");
});

test.each(["", "12345", "+14155550123", "011 2345 6789", "meera@", "a@b.com\nBcc: c@d.com"])(
  "%j is not a contact",
  (text) => {
    expect(normalizeContact(text)).toBeNull();
  },
);

test("a phone number is displayed in groups", () => {
  expect(formatContact("+919876543210")).toBe("+91 98765 43210");
});
