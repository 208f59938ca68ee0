import type { ScreenRegistry } from "../ScreenRegistry";

export type FilesParamList = {};

export const filesScreens: ScreenRegistry<FilesParamList> = {};
