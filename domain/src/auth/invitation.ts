import { defineCollection } from "../common";

/** Lets a contact sign up as a teacher. Written only by the server. The id is the contact's hash. */
export interface Invitation {
  id: string;
  expiresAt: Date;
  /** The teacher who can see and cancel it. The operator's invitation has none. */
  inviterId?: string;
  /** Kept only for the inviter's list. */
  contact?: string;
}

export const invitations = defineCollection<Invitation>("invitations");
