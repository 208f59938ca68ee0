import { getCollection, type Context, type UserDataLocation } from "../core";

export function queryUserDocuments(context: Context, location: UserDataLocation, userId: string) {
  return getCollection(context, location.collection).where(location.idField, "==", userId);
}
