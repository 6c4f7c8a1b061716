/** Milliseconds since the epoch. Firestore holds it as a timestamp: see `stored.ts`. */
export type Instant = number;
/** A day in Indian Standard Time, as `YYYY-MM-DD`. */
export type Day = string;

export const ROLES = ["requester", "hod", "buyer", "finance", "admin"] as const;
export type Role = (typeof ROLES)[number];
/** The roles in which a user can hold a record. */
export type HolderRole = Extract<Role, "requester" | "hod" | "buyer">;
export type ActorRole = Role | "system";

export const KINDS = ["nfa", "pr"] as const;
export type Kind = (typeof KINDS)[number];

export const STATUSES = {
  nfa: ["draft", "submitted", "sent_back", "approved", "rejected", "cancelled"],
  pr: [
    "draft",
    "submitted",
    "sent_back",
    "hod_approved",
    "with_buyer",
    "placed",
    "shipped",
    "out_for_delivery",
    "delivered",
    "closed",
    "rejected",
    "cancelled",
  ],
} as const;
export type Status = (typeof STATUSES)[Kind][number];

export interface Versioned {
  id: string;
  version: number;
  /** The `seq` of the newest event. A comment raises this and leaves `version` alone. */
  lastSeq: number;
  createdAt: Instant;
  updatedAt: Instant;
}
