import {
  addMaterialsContract,
  copyBatchMaterialContract,
  materials,
  materialViews,
} from "@tarang/domain/material";
import { defineCallable, defineTrigger, defineUserData, type Feature } from "../core";
import { addMaterials, copyBatchMaterial } from "./adding";
import { materialFilePolicy } from "./filePolicy";
import { notifyBatch } from "./notifyBatch";

export const materialFeature: Feature = {
  callables: [
    defineCallable(addMaterialsContract, addMaterials),
    defineCallable(copyBatchMaterialContract, copyBatchMaterial),
  ],
  triggers: [defineTrigger(materials, notifyBatch)],
  filePolicies: { material: materialFilePolicy },
  userData: [
    defineUserData({
      collection: materials,
      idField: "teacherId",
      isExported: true,
      onPurge: "delete",
    }),
    defineUserData({
      collection: materialViews,
      idField: "studentId",
      isExported: true,
      onPurge: "delete",
    }),
  ],
};
