import {
  constrainViewport,
  toPhotoPoint,
  zoomViewport,
  type Point,
  type Size,
  type Stroke,
  type Viewport,
} from "./geometry";

/** In screen points, so that a zoomed-in pen is finer on the photo. */
const PEN_WIDTH = 3;

export interface Drawing {
  /** Null until the photo and the canvas have been measured. */
  sizes: { photo: Size; canvas: Size } | null;
  viewport: Viewport;
  strokes: Stroke[];
  /** The stroke under the finger. A pinch discards it. */
  activeStroke: Stroke | null;
  /** The last point between the fingers, while they pinch. */
  pinchFocus: Point | null;
}

export type DrawingAction =
  | { type: "resize"; photo: Size; canvas: Size }
  | { type: "startStroke"; point: Point; color: string }
  | { type: "extendStroke"; point: Point }
  | { type: "pinch"; point: Point; factor: number }
  | { type: "zoom"; factor: number }
  | { type: "endStroke" | "startPinch" | "undo" };

export function reduceDrawing(drawing: Drawing, action: DrawingAction): Drawing {
  const { sizes, viewport, strokes, activeStroke } = drawing;
  if (action.type === "resize") {
    const { photo, canvas } = action;
    const fitted = constrainViewport({ x: 0, y: 0, scale: 0 }, photo, canvas);
    return { ...drawing, sizes: { photo, canvas }, viewport: fitted };
  }
  if (sizes === null) return drawing;
  const { photo, canvas } = sizes;
  switch (action.type) {
    case "startStroke": {
      const points = [toPhotoPoint(action.point, viewport)];
      const width = PEN_WIDTH / viewport.scale;
      return { ...drawing, activeStroke: { color: action.color, width, points } };
    }
    case "extendStroke": {
      if (activeStroke === null) return drawing;
      const points = [...activeStroke.points, toPhotoPoint(action.point, viewport)];
      return { ...drawing, activeStroke: { ...activeStroke, points } };
    }
    case "endStroke":
      if (activeStroke === null) return drawing;
      return { ...drawing, strokes: [...strokes, activeStroke], activeStroke: null };
    case "undo":
      return { ...drawing, strokes: strokes.slice(0, -1) };
    case "startPinch":
      return { ...drawing, activeStroke: null, pinchFocus: null };
    case "pinch": {
      const { factor, point } = action;
      const change = { factor, from: drawing.pinchFocus ?? point, to: point };
      return {
        ...drawing,
        pinchFocus: point,
        viewport: zoomViewport(viewport, change, photo, canvas),
      };
    }
    case "zoom": {
      const center = { x: canvas.width / 2, y: canvas.height / 2 };
      const change = { factor: action.factor, from: center, to: center };
      return { ...drawing, viewport: zoomViewport(viewport, change, photo, canvas) };
    }
  }
}

export const EMPTY_DRAWING: Drawing = {
  sizes: null,
  viewport: { x: 0, y: 0, scale: 1 },
  strokes: [],
  activeStroke: null,
  pinchFocus: null,
};
