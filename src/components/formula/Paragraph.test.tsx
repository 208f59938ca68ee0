import { render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import { Paragraph } from "./Paragraph";
import { typesetFormula } from "./typesetFormula";

const FORMULA = { kind: "formula", tex: "x_1", source: "$x_1$", isDisplay: false };
const APPEARANCE = { variant: "body", color: "text", emSize: 20 };

function renderParagraph() {
  render(<Paragraph spans={[{ kind: "text", text: "Find " }, FORMULA]} appearance={APPEARANCE} />);
}

afterEach(() => jest.restoreAllMocks());

test("a paragraph does not clip the depth of its formulas", () => {
  renderParagraph();

  expect(screen.getByLabelText("Find x_1")).toHaveStyle({ overflow: "visible" });
});

test.each([
  [33, 1.25, 1.25],
  [34, 1.25, 1],
  [34, 0.8, 0.8],
])(
  "at API level %d and font scale %d, only Android's formula box is divided by %d",
  (apiLevel, fontScale, androidDivisor) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
    const drawnWidth = typesetFormula(FORMULA.tex, false).widthEm * APPEARANCE.emSize;

    renderParagraph();

    const divisor = Platform.OS === "android" ? androidDivisor : 1;
    expect(screen.getByLabelText("x_1").props.style.width).toBeCloseTo(drawnWidth / divisor);
  },
);
