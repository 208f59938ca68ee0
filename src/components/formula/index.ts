export { FormulaField } from "./FormulaField";
export { FormulaText } from "./FormulaText";
export { useFormulaPreload } from "./useFormulaPreload";
