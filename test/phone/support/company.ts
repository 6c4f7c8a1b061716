import type { Backend } from "../../support/backend";
import type { Company } from "../../support/company";

// environment.js sets these globals. All test files share the company, so a test creates any record that it changes.
export const backend: Backend = globalThis.backend;
export const company: Company = globalThis.company;
export const PASSWORD: string = globalThis.PASSWORD;
