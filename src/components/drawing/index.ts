export { DrawingEditor } from "./DrawingEditor";
