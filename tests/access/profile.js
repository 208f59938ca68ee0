import { exportMyDataContract, requestDeletionContract } from "@tarang/domain/profile";
import { SIGNED_IN } from "../support/actors";

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [],
  callables: [
    { contract: exportMyDataContract, arrange: () => ({}), allowed: SIGNED_IN },
    {
      contract: requestDeletionContract,
      arrange: () => ({ contactKind: "email", code: "123456" }),
      allowed: SIGNED_IN,
    },
  ],
};
