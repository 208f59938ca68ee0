/** An SVG element, with react-native-svg prop names. */
export interface Shape {
  tag: string;
  props: Record<string, string>;
  children: Shape[];
  text: string | null;
}

/** A typeset formula. The y axis of `shapes` points up from the baseline. */
export interface Drawing {
  viewBox: string;
  widthEm: number;
  /** The extent above the baseline. */
  ascentEm: number;
  /** The extent below the baseline. */
  depthEm: number;
  shapes: Shape[];
}
