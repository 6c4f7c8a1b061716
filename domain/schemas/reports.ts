import * as z from "zod";
import { day, dayRangeCheck, id, orNull } from "./text";

export const reportFilters = z
  .object({ from: day("Choose the first day"), to: day("Choose the last day"), departmentId: orNull(id()) })
  .check(dayRangeCheck);

const registerCursor = z.object({ orderDate: day(), id: id() });

export const registerQuery = reportFilters.safeExtend({ cursor: orNull(registerCursor) });

export type ReportFilters = z.output<typeof reportFilters>;
export type RegisterCursor = z.output<typeof registerCursor>;
