import { users } from "@tarang/domain/auth";
import { exportMyDataContract, requestDeletionContract } from "@tarang/domain/profile";
import { defineCallable, defineTrigger, type Feature, type UserDataLocation } from "../core";
import { purgeDeletedAccounts, releaseDeletedAccount, requestDeletion } from "./deletion";
import { exportMyData } from "./exportData";
import { propagateName } from "./rename";

/** `locations` is every other feature's `userData`. */
export function createProfileFeature(locations: UserDataLocation[]): Feature {
  return {
    callables: [
      defineCallable(requestDeletionContract, requestDeletion),
      defineCallable(exportMyDataContract, (context) => exportMyData(context, locations)),
    ],
    triggers: [
      defineTrigger(users, releaseDeletedAccount),
      defineTrigger(users, (context, change) => propagateName(context, locations, change)),
    ],
    jobs: { purgeDeletedAccounts: (context) => purgeDeletedAccounts(context, locations) },
  };
}
