import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { Role } from "@tarang/domain/common";
import type { ComponentType } from "react";

export interface ScreenDefinition {
  roles: readonly Role[];
  /** Uses `require`, so that a screen's module is loaded when the screen first opens. */
  getComponent: () => ComponentType;
  options?: NativeStackNavigationOptions;
}

export type ScreenRegistry<ParamList> = Record<keyof ParamList, ScreenDefinition>;
