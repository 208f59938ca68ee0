import { clamp } from "es-toolkit/math/clamp";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In the photo's pixels, so that it is independent of the zoom. */
export interface Stroke {
  color: string;
  width: number;
  points: Point[];
}

/** Where the photo lies on the canvas: its top left corner, and screen points per photo pixel. */
export interface Viewport extends Point {
  scale: number;
}

const MAX_ZOOM = 6;

function getFitScale(photo: Size, canvas: Size): number {
  return Math.min(canvas.width / photo.width, canvas.height / photo.height);
}

/** Centres a photo that is smaller than the canvas, and lets a larger one leave no gap. */
function constrainOffset(offset: number, photoLength: number, canvasLength: number): number {
  const freeLength = canvasLength - photoLength;
  return freeLength >= 0 ? freeLength / 2 : clamp(offset, freeLength, 0);
}

export function constrainViewport(viewport: Viewport, photo: Size, canvas: Size): Viewport {
  const fitScale = getFitScale(photo, canvas);
  const scale = clamp(viewport.scale, fitScale, fitScale * MAX_ZOOM);
  return {
    scale,
    x: constrainOffset(viewport.x, photo.width * scale, canvas.width),
    y: constrainOffset(viewport.y, photo.height * scale, canvas.height),
  };
}

export function toPhotoPoint(canvasPoint: Point, { x, y, scale }: Viewport): Point {
  return { x: (canvasPoint.x - x) / scale, y: (canvasPoint.y - y) / scale };
}

/** Scales by `factor`, and moves the part of the photo that lay under `from` to `to`. */
export function zoomViewport(
  viewport: Viewport,
  { factor, from, to }: { factor: number; from: Point; to: Point },
  photo: Size,
  canvas: Size,
): Viewport {
  const anchor = toPhotoPoint(from, viewport);
  const { scale } = constrainViewport(
    { ...viewport, scale: viewport.scale * factor },
    photo,
    canvas,
  );
  const zoomed = { scale, x: to.x - anchor.x * scale, y: to.y - anchor.y * scale };
  return constrainViewport(zoomed, photo, canvas);
}

/** SVG path data. The first point is repeated, so that a tap leaves a dot. */
export function toPathData(points: Point[]): string {
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates[0] ?? "0 0"}L${coordinates.join(" ")}`;
}
