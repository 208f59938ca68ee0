import { defineCollection } from "../common";

/** Gives a parent read access to one ward. The id is `{parentId}_{studentId}`. */
export interface ParentLink {
  id: string;
  parentId: string;
  parentName: string;
  studentId: string;
  studentName: string;
  createdAt: Date;
}

export const parentLinks = defineCollection<ParentLink>("parentLinks");
