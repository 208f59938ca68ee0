import type { Feature, UserDataLocation } from "../core";

export function createProfileFeature(_locations: UserDataLocation[]): Feature {
  return {};
}
