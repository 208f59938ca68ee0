import { useEffect } from "react";
import { durationsMs } from "../../theme";
import { typesetFormula } from "./typesetFormula";

/** Loads MathJax once the screen's transition has ended, for a screen that leads to formulas. */
export function useFormulaPreload(): void {
  useEffect(() => {
    const timer = setTimeout(() => typesetFormula("x", false), durationsMs.slow);
    return () => clearTimeout(timer);
  }, []);
}
