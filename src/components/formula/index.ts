export { FormulaField } from "./FormulaField";
export { FormulaText } from "./FormulaText";
