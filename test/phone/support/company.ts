import type { Company } from "../../support/company";

// environment.js sets both globals. All test files share the company, so each test creates its own records.
export const company: Company = globalThis.company;
export const PASSWORD: string = globalThis.PASSWORD;
