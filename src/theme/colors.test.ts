import { darkColors, lightColors, TONES } from "./colors";

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pairs = [
  ...["heading", "text", "muted", ...TONES].flatMap((text) => [
    [text, "background"],
    [text, "card"],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Container`],
    ["onPrimary", tone],
  ]),
  ["muted", "primaryContainer"],
  ["text", "primaryContainer"],
  ["onHero", "heroEnd"],
  ["onHeroMuted", "heroEnd"],
  ["onHighlight", "highlight"],
  ["onAlert", "alert"],
  ["onPaper", "paperContainer"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  test.each(pairs)("%s on %s has a contrast of at least 4.5", (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
