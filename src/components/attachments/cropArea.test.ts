import { CORNERS, FULL_AREA, moveArea, moveCorner } from "./cropArea";

const [TOP_LEFT] = CORNERS;

test("a corner stops at the image's edge", () => {
  expect(moveCorner(FULL_AREA, TOP_LEFT, -0.5, 0.25)).toEqual({ ...FULL_AREA, top: 0.25 });
});

test("a corner cannot cross the opposite one", () => {
  expect(moveCorner(FULL_AREA, TOP_LEFT, 2, 2)).toEqual({ ...FULL_AREA, left: 0.9, top: 0.9 });
});

test("a moved area keeps its size at the image's edge", () => {
  const area = { left: 0, top: 0, right: 0.5, bottom: 0.5 };

  expect(moveArea(area, 2, -1)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});
