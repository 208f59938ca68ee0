import type { MaterialErrorCode } from "@tarang/domain/material";

export const material = {};

export const materialErrors: Record<MaterialErrorCode, string> = {};
