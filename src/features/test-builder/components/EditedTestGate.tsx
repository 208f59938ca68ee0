import type { ReactNode } from "react";
import { Header, QueryView, Screen } from "../../../components/ui";
import type { EditedTest } from "../api/drafts";
import { useEditedTest } from "../hooks/editedTest";

interface EditedTestGateProps {
  testId: string;
  newTestBatchId?: string;
  children: (edited: EditedTest) => ReactNode;
}

/** Shows the loading and error screens until the working copy of a test is there. */
export function EditedTestGate({ testId, newTestBatchId, children }: EditedTestGateProps) {
  const query = useEditedTest(testId, newTestBatchId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title="" />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
