import { router } from "expo-router";
import type { Status } from "../../domain/model";
import type { DateRange } from "../../domain/reports/periods";
import type { ReportFilters, SpendFilters } from "../../domain/schemas/reports";

const omitNulls = (filters: object) =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== null)) as Record<string, string>;

export const openSpend = (filters: DateRange & Partial<SpendFilters>) =>
  router.navigate({ pathname: "/figures/spend", params: omitNulls(filters) });

/** Opens the requests created in the range that have `status`, or without one, those approved in the range. */
export const openCountedRequests = (filters: ReportFilters, status: Status | null) =>
  router.navigate({ pathname: "/figures/requests", params: omitNulls({ ...filters, status }) });
