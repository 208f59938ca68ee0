import { z } from "zod";
import { defineCollection, type Language, type Role } from "../common";

const MAX_NAME_LENGTH = 60;
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export interface User {
  id: string;
  role: Role;
  /** `deleted` hides the account and ends its access until it is purged. */
  status: "active" | "deleted";
  name: string;
  phone: string | null;
  email: string | null;
  language: Language;
  pushTokens: string[];
  /** Notification categories that fill the inbox without a push. */
  mutedCategories: string[];
  createdAt: Date;
  deletionRequestedAt: Date | null;
}

export const users = defineCollection<User>("users");
