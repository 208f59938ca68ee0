import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type MaterialParamList = {
  Material: TargetParams["Material"];
  UploadMaterial: { batchId?: string };
  EditMaterial: { materialId: string };
  ReplaceMaterial: { materialId: string };
  SavedMaterial: undefined;
};

export const materialScreens: ScreenRegistry<MaterialParamList> = {
  Material: {
    roles: ["student", "teacher"],
    getComponent: () => require("../../features/material/screens/MaterialScreen").MaterialScreen,
  },
  UploadMaterial: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/material/screens/UploadMaterialScreen").UploadMaterialScreen,
  },
  EditMaterial: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/material/screens/EditMaterialScreen").EditMaterialScreen,
  },
  ReplaceMaterial: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/material/screens/ReplaceMaterialScreen").ReplaceMaterialScreen,
  },
  SavedMaterial: {
    roles: ["student"],
    getComponent: () =>
      require("../../features/material/screens/SavedMaterialScreen").SavedMaterialScreen,
  },
};
