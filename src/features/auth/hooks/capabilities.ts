import { getCapabilitiesContract } from "@tarang/domain/auth";
import { useCallableQuery } from "../../../lib/query";

export function useCapabilities() {
  return useCallableQuery(getCapabilitiesContract, {});
}
