import { clamp } from "es-toolkit/math/clamp";
import type { CropArea } from "../../services/files/FileServices";

const MIN_SIDE = 0.1;

export const FULL_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

export const CORNERS = [
  { xEdge: "left", yEdge: "top" },
  { xEdge: "right", yEdge: "top" },
  { xEdge: "left", yEdge: "bottom" },
  { xEdge: "right", yEdge: "bottom" },
] as const;
export type Corner = (typeof CORNERS)[number];

/** The area stays inside the image, and keeps a minimum size. */
export function moveCorner(area: CropArea, corner: Corner, dx: number, dy: number): CropArea {
  const moved = { ...area };
  if (corner.xEdge === "left") moved.left = clamp(area.left + dx, 0, area.right - MIN_SIDE);
  else moved.right = clamp(area.right + dx, area.left + MIN_SIDE, 1);
  if (corner.yEdge === "top") moved.top = clamp(area.top + dy, 0, area.bottom - MIN_SIDE);
  else moved.bottom = clamp(area.bottom + dy, area.top + MIN_SIDE, 1);
  return moved;
}

/** The area keeps its size, and stops at the image's edges. */
export function moveArea({ left, top, right, bottom }: CropArea, dx: number, dy: number): CropArea {
  const x = clamp(dx, -left, 1 - right);
  const y = clamp(dy, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}
