import { defineCollection } from "../common";

/** Until `expiresAt`, the rules refuse the user's posts. The id is `{collectionName}_{userId}`. */
export interface PostingSuspension {
  id: string;
  userId: string;
  expiresAt: Date;
}

export const postingSuspensions = defineCollection<PostingSuspension>("postingSuspensions");
