export const ROLES = ["student", "parent", "teacher"] as const;
export type Role = (typeof ROLES)[number];
