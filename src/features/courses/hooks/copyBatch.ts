import { copyBatchMaterialContract } from "@tarang/domain/material";
import { copyBatchTestsContract } from "@tarang/domain/test-builder";
import { compact } from "es-toolkit/array/compact";
import { sumBy } from "es-toolkit/math/sumBy";
import { useAction } from "../../../lib/query";
import { useServices } from "../../../services";

interface CopyRequest {
  fromBatchId: string;
  toBatchId: string;
  includesMaterial: boolean;
  includesTests: boolean;
}

/** Resolves to the number of copied items. Repeating a request copies nothing twice. */
export function useCopyBatchContent() {
  const { callFunction } = useServices();
  return useAction(async ({ includesMaterial, includesTests, ...batchIds }: CopyRequest) => {
    const contracts = compact([
      includesMaterial && copyBatchMaterialContract,
      includesTests && copyBatchTestsContract,
    ]);
    const results = await Promise.all(
      contracts.map((contract) => callFunction(contract, batchIds)),
    );
    return sumBy(results, ({ copiedCount }) => copiedCount);
  });
}
