/** Colours that are the same in both themes. */
const fixedColors = {
  heroStart: "#14207a",
  heroEnd: "#1b4fc4",
  onHero: "#ffffff",
  onHeroMuted: "#dbe3ff",
  heroOverlay: "#ffffff26",
  highlight: "#ffc53d",
  onHighlight: "#101a4d",
  /** The unread badge, the LIVE pill and the Leave button. */
  alert: "#d42222",
  onAlert: "#ffffff",
  /** Behind photos, figures and PDF pages, and the live class's control pill. */
  paper: "#ffffff",
  paperContainer: "#eef1f8",
  onPaper: "#1b2038",
  stage: "#000000",
  scrim: "#0c0e1699",
  transparent: "transparent",
};

export const lightColors = {
  ...fixedColors,
  primary: "#14207a",
  primaryContainer: "#e6eafc",
  onPrimary: "#ffffff",
  accent: "#1b5fd9",
  accentContainer: "#eef4ff",
  background: "#f5f7fc",
  card: "#ffffff",
  border: "#dfe5f2",
  heading: "#101a4d",
  text: "#1b2038",
  muted: "#5a6280",
  success: "#12753c",
  successContainer: "#dcf7e6",
  warning: "#8a4b06",
  warningContainer: "#fff1cf",
  danger: "#c22020",
  dangerContainer: "#fde6e6",
  review: "#6534c9",
  reviewContainer: "#efe8fd",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primary: "#a3b4ff",
  primaryContainer: "#1d2447",
  onPrimary: "#0c0e16",
  accent: "#7fb0ff",
  accentContainer: "#15213d",
  background: "#0c0e16",
  card: "#171a26",
  border: "#2a2f42",
  heading: "#eef1fd",
  text: "#e4e7f2",
  muted: "#a3abc4",
  success: "#5fdc93",
  successContainer: "#12301f",
  warning: "#ffd071",
  warningContainer: "#37290b",
  danger: "#ff9090",
  dangerContainer: "#3b1719",
  review: "#c4a9ff",
  reviewContainer: "#2a1f4a",
};

/** Each tone is a text colour, with `{tone}Container` as its background. */
export const TONES = ["primary", "success", "warning", "danger", "review", "accent"] as const;
export type Tone = (typeof TONES)[number];

/** Pens for drawing on a photo. */
export const PEN_COLORS = { red: "#e01e1e", blue: "#1b5fd9", green: "#12a150", black: "#111111" };
