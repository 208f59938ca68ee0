export { TestDraftSync } from "./components/TestDraftSync";
