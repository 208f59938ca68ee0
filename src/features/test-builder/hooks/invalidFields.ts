import { useEffect, type Dispatch, type SetStateAction } from "react";
import { createRequiredContext } from "../../../lib/createRequiredContext";

/** Takes the setter of a form's count of invalid fields. The form must not submit above zero. */
const [InvalidFieldCountContext, useSetInvalidFieldCount] = createRequiredContext<
  Dispatch<SetStateAction<number>>
>("InvalidFieldCountContext");

export { InvalidFieldCountContext };

/** For a field that keeps invalid text to itself, so that the form holds its last valid value. */
export function useReportInvalidField(isInvalid: boolean): void {
  const setInvalidFieldCount = useSetInvalidFieldCount();
  useEffect(() => {
    if (!isInvalid) return;
    setInvalidFieldCount((count) => count + 1);
    return () => setInvalidFieldCount((count) => count - 1);
  }, [isInvalid, setInvalidFieldCount]);
}
