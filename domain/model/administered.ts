import type { Day, Instant, Role, Versioned } from "./common";

/** What an admin keeps: people and master data. */
export interface Administered extends Versioned {
  active: boolean;
  /** The name, code or label in lower case, by which lists are sorted. */
  sortKey: string;
}

export interface User extends Administered {
  email: string;
  displayName: string;
  roles: Role[];
  departmentId: string | null;
  headedDepartmentIds: string[];
  /** The last day away. */
  awayUntil: Day | null;
  updatesSeenAt: Instant | null;
  /** When an admin last changed `email`, which ends every earlier sign-in. */
  emailChangedAt: Instant | null;
}

export interface Department extends Administered {
  name: string;
  hodUserId: string | null;
  parentDepartmentId: string | null;
}

export interface CostCentre extends Administered {
  code: string;
  name: string;
  departmentId: string;
}

export interface DeliveryLocation extends Administered {
  label: string;
  addressText: string;
}
