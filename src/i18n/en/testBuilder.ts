import type { TestBuilderErrorCode } from "@tarang/domain/test-builder";

export const testBuilder = {};

export const testBuilderErrors: Record<TestBuilderErrorCode, string> = {};
