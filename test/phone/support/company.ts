import type { Company } from "../../support/company";

// environment.js sets both globals. All test files share the company, so a test creates any record that it changes.
export const company: Company = globalThis.company;
export const PASSWORD: string = globalThis.PASSWORD;
