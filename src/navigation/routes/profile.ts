import type { ScreenRegistry } from "../ScreenRegistry";

export type ProfileParamList = {};

export const profileScreens: ScreenRegistry<ProfileParamList> = {};
