import { formatContact, normalizeContact } from "./contact";

test.each(["98765 43210", "09876543210", "919876543210", "+91 98765-43210"])(
  "the phone number %s has one normalized form",
  (text) => {
    expect(normalizeContact(text)).toBe("+919876543210");
  },
);

test.each([
  ["an international prefix", "0091 98765 43210"],
  ["a trunk prefix after the country code", "+91 (0) 98765 43210"],
  ["dots", "987.654.3210"],
  ["the direction marks of a copied number", "\u202A+91 98765 43210\u202C"],
  ["an extension", "98765 43210 ext. 12"],
  ["full-width digits", "９８７６５４３２１０"],
  ["Urdu digits", "۹۸۷۶۵۴۳۲۱۰"],
  ["Devanagari digits", "९८७६५ ४३२१०"],
])("a phone number may have %s", (_description, text) => {
  expect(normalizeContact(text)).toBe("+919876543210");
});

test("a national number that starts with 91 keeps those digits", () => {
  expect(normalizeContact("91234 56789")).toBe("+919123456789");
});

test.each(["98765 4321", "98765 432101", "+9876543210", "98765 4321O", "9876543210, 9876543211"])(
  "the mistyped phone number %s is refused",
  (text) => {
    expect(normalizeContact(text)).toBeNull();
  },
);

test.each([
  ["a letter O for a zero", "9198765432O1"],
  ["a spreadsheet's exponent", "9.198765432E+11"],
])("a number with %s is not read as a shorter one with an extension", (_description, text) => {
  expect(normalizeContact(text)).toBeNull();
});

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
