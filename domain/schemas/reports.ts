import * as z from "zod";
import { KINDS, STATUSES } from "../model";
import { day, dayRangeCheck, id, orNull } from "./text";

export const MAX_PAGE_SIZE = 1000;

export const reportFilters = z
  .object({ from: day("Choose the first day"), to: day("Choose the last day"), departmentId: orNull(id()) })
  .check(dayRangeCheck);

export const spendFilters = reportFilters.safeExtend({ costCentreId: orNull(id()) });

export const countFilters = reportFilters.safeExtend({ status: orNull(z.enum(STATUSES.pr)) });

const registerFilters = spendFilters
  .safeExtend({ flagged: orNull(z.boolean()) })
  .refine(({ costCentreId, flagged }) => !(costCentreId && flagged), {
    path: ["flagged"],
    error: "Cannot be combined with costCentreId",
  });

const registerCursor = z.object({ orderDate: day(), id: id() });

/** Without `pageSize` the call is an export, which is limited to `MAX_EXPORT_ROWS`. */
export const registerQuery = registerFilters.safeExtend({
  cursor: orNull(registerCursor),
  pageSize: orNull(z.int().min(1).max(MAX_PAGE_SIZE)),
});

export type ReportFilters = z.output<typeof reportFilters>;
export type SpendFilters = z.output<typeof spendFilters>;
export type CountFilters = z.output<typeof countFilters>;
export type RegisterFilters = z.output<typeof registerFilters>;
export type RegisterCursor = z.output<typeof registerCursor>;

const trailCursor = z.object({
  at: z.int().min(0).max(Date.parse("2100-01-01")),
  id: z.string().regex(/^[\w.-]{1,80}$/),
});

export const rangeTrailQuery = reportFilters.safeExtend({ cursor: orNull(trailCursor) });
export const purchaseTrailQuery = z.object({ entityType: z.enum(KINDS), id: id() });

export type TrailCursor = z.output<typeof trailCursor>;
