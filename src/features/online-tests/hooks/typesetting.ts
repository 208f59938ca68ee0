import type { QuestionPrompt } from "@tarang/domain/online-tests";
import { useEffect } from "react";
import { tokenize } from "../../../components/formula/tokenize";
import { typesetFormula } from "../../../components/formula/typesetFormula";

/** Lets the current question paint first. */
const START_DELAY_MS = 150;

/** Fills the formula cache for `question`, one formula a task, so that it later opens at once. */
export function useTypesetAhead(question: QuestionPrompt | undefined): void {
  useEffect(() => {
    if (!question) return;
    const formulas = [question.text, ...(question.options ?? [])]
      .flatMap((text) => tokenize(text))
      .filter((token) => token.kind === "formula");
    function typesetNext() {
      const formula = formulas.shift();
      if (!formula) return;
      typesetFormula(formula.tex, formula.isDisplay);
      timer = setTimeout(typesetNext);
    }
    let timer = setTimeout(typesetNext, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [question]);
}
