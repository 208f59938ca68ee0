import { EMPTY_DRAWING, reduceDrawing } from "./drawingState";

const RESIZE = {
  type: "resize",
  photo: { width: 1000, height: 1000 },
  canvas: { width: 100, height: 200 },
};

function applyActions(...actions) {
  return [RESIZE, ...actions].reduce(reduceDrawing, EMPTY_DRAWING);
}

function buildTap(x, y) {
  return [{ type: "startStroke", point: { x, y }, color: "red" }, { type: "endStroke" }];
}

test("a stroke is stored in the photo's pixels", () => {
  const { strokes } = applyActions(...buildTap(10, 60));

  expect(strokes[0].points).toEqual([{ x: 100, y: 100 }]);
});

test("a pinch keeps the point between the fingers in view", () => {
  const pinch = { type: "pinch", point: { x: 40, y: 100 }, factor: 4 };

  const { strokes } = applyActions(pinch, ...buildTap(40, 100));

  expect(strokes[0].points).toEqual([{ x: 400, y: 500 }]);
});

test("zooming out stops at the whole photo", () => {
  expect(applyActions({ type: "zoom", factor: 0.1 }).viewport).toEqual(applyActions().viewport);
});

test("a second finger discards the stroke that the first one began", () => {
  const [start, end] = buildTap(10, 60);

  expect(applyActions(start, { type: "startPinch" }, end).strokes).toEqual([]);
});

test("undo removes only the last stroke", () => {
  const drawing = applyActions(...buildTap(10, 60), ...buildTap(20, 70), { type: "undo" });

  expect(drawing.strokes).toEqual(applyActions(...buildTap(10, 60)).strokes);
});
