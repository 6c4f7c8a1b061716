import type { Backend } from "../../support/backend";
import type { Company, makeAdministration } from "../../support/company";

// environment.js sets these globals. All test files share the company, so a test creates any record that it changes.
export const backend: Backend = globalThis.backend;
export const company: Company = globalThis.company;
export const PASSWORD: string = globalThis.PASSWORD;

/** For tests that need users whom no other test's records reach. */
export const createAdministration: () => ReturnType<typeof makeAdministration> = globalThis.createAdministration;
