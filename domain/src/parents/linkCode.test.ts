import { linkCodeSchema } from "./linkCode";

test.each(["K7M3QX", "k7m3qx", " K7M 3QX\n"])("%j is read as K7M3QX", (text) => {
  expect(linkCodeSchema.parse(text)).toBe("K7M3QX");
});

test.each(["", "K7M3Q", "K7M3QXA", "K7M/QX"])("%j is refused", (text) => {
  expect(linkCodeSchema.safeParse(text).error.issues[0].message).toBe("invalidLinkCodeFormat");
});
