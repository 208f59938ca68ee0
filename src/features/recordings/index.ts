export { WatchProgressSync } from "./hooks/watchProgress";
