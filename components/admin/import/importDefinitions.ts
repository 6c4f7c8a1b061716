import { buildCsv } from "../../../domain/reports/csv";
import type { ImportCollection } from "../../../lib/import/loadPlan";

interface ImportDefinition {
  title: string;
  path: string;
  summary: string;
  /** What to write under each heading of the template. */
  columns: Record<string, string>;
  templateName: string;
}

export const importDefinitions: Record<ImportCollection, ImportDefinition> = {
  users: {
    title: "Import people",
    path: "/admin/import/people",
    summary: "People are matched by e-mail. An empty cell keeps what is stored, and nobody is deactivated.",
    columns: {
      Name: "Needed for a new person",
      "Work e-mail": "What they sign in with",
      Department: "Optional. As it is named under Departments",
      Roles: "Requester, HOD, Buyer, Finance or Admin; one or several. With none, a new person is a requester",
    },
    templateName: "people-template.csv",
  },
  costCentres: {
    title: "Import cost centres",
    path: "/admin/import/cost-centres",
    summary: "Cost centres are matched by code. An empty cell keeps what is stored, and none is deactivated.",
    columns: {
      Code: "Kept as text, such as ENG-01 or 0042",
      Name: "Needed for a new cost centre",
      Department: "As it is named under Departments",
    },
    templateName: "cost-centres-template.csv",
  },
};

/** Headings only: an example row would be imported by whoever forgot to delete it. */
export const buildTemplate = ({ columns }: ImportDefinition) =>
  buildCsv(Object.fromEntries(Object.keys(columns).map((heading) => [heading, () => null])), []);
