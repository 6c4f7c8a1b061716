import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCostCentreTable, planCostCentreImport } from "./costCentres";
import { parsePeopleTable, planPeopleImport } from "./people";

const departments = [
  { id: "engineering", name: "Engineering", active: true },
  { id: "sales", name: "Sales", active: true },
  { id: "telex", name: "Telex", active: false },
];

const createUser = (id: string, roles: string[], overrides = {}) => ({
  id,
  version: 3,
  email: `${id}@example.com`,
  displayName: id,
  roles,
  departmentId: "engineering",
  active: true,
  ...overrides,
});

const users = [
  createUser("anita", ["admin"]),
  createUser("imran", ["buyer"]),
  createUser("omar", ["requester"], { active: false }),
];

const costCentres = [{ id: "tools", version: 2, code: "ENG-01", name: "Tools", departmentId: "sales", active: true }];

function planPeople(...rows: string[]) {
  const table = parsePeopleTable(["Name\tEmail\tRoles\tDepartment", ...rows].join("\n"));
  return planPeopleImport(table, { users, departments, importerId: "anita" } as never).rows;
}

function planCostCentres(...rows: string[]) {
  const table = parseCostCentreTable(["Code,Name,Department", ...rows].join("\n"));
  return planCostCentreImport(table, { costCentres, departments } as never).rows;
}

test("a new person becomes an active requester by default", () => {
  const [row] = planPeople("Asha Rao\t Asha@Example.COM \t\tsales");

  assert.equal(row.status, "new");
  assert.deepEqual(row.command.fields, {
    email: "asha@example.com",
    displayName: "Asha Rao",
    roles: ["requester"],
    departmentId: "sales",
    active: true,
  });
});

for (const roles of ["Requester, HOD", "requester; hod", "Head of Department / Requestor"]) {
  test(`"${roles}" grants both roles`, () => {
    assert.deepEqual(planPeople(`Asha\tasha@example.com\t${roles}`)[0].command.fields.roles, ["requester", "hod"]);
  });
}

test("first and last names are joined", () => {
  const table = parsePeopleTable("First Name,Last Name,Email\nAsha,Rao,asha@example.com");

  const { rows } = planPeopleImport(table, { users: [], departments: [], importerId: "anita" });

  assert.equal(rows[0].command.fields.displayName, "Asha Rao");
});

test("empty cells leave an existing person unchanged", () => {
  assert.equal(planPeople("\tIMRAN@example.com")[0].status, "unchanged");
});

test("a changed person is saved at the stored version, with each change described", () => {
  const [{ status, match, details }] = planPeople("Imran Shaikh\timran@example.com\t\tSales");

  assert.deepEqual(
    { status, match, details },
    {
      status: "changed",
      match: { id: "imran", version: 3 },
      details: ["Name: Imran Shaikh (was imran)", "Department: Sales (was Engineering)"],
    },
  );
});

const warnings = {
  "Asha\tasha@example.com\tRequester": [],
  "Asha\tasha@example.com\tRequester, Finance, Admin": ["Grants Finance, Admin"],
  "\timran@example.com\tBuyer": [],
  "\timran@example.com\tHOD": ["Grants HOD", "Removes Buyer"],
  "\tomar@example.com": ["Stays deactivated"],
};

for (const [row, expected] of Object.entries(warnings)) {
  test(`${JSON.stringify(row)} warns of ${expected.join(" and ") || "nothing"}`, () => {
    assert.deepEqual(planPeople(row)[0].warnings, expected);
  });
}

test("a changed row does not reactivate its person", () => {
  assert.equal(planPeople("Omar Ali\tomar@example.com")[0].command.fields.active, false);
});

const causes = {
  "Asha\tasha@example": "Work e-mail: Enter an e-mail like name@company.com",
  "\tasha@example.com": "Name: Enter a name",
  "Asha\tasha@example.com\t\tLegal": 'No department is named "Legal". Add it under Departments first.',
  "Asha\tasha@example.com\t\tTelex": "Telex is deactivated.",
  "Asha\tasha@example.com\tManager": '"Manager" is not a role. The roles are Requester, HOD, Buyer, Finance, Admin.',
  "Anita\tanita@example.com\tRequester": "This would remove your own Admin role.",
  "Meera Iyer\tMEERA@example.com": "Row 2 has the same e-mail.",
};

for (const [row, cause] of Object.entries(causes)) {
  test(`only its own row is faulty for: ${cause}`, () => {
    const rows = planPeople("Meera\tmeera@example.com", row, "Ravi\travi@example.com");

    assert.deepEqual(
      rows.map((each) => [each.rowNumber, each.cause ?? each.status]),
      [
        [2, "new"],
        [3, cause],
        [4, "new"],
      ],
    );
  });
}

test("a cost centre's code keeps its leading zeros", () => {
  assert.deepEqual(planCostCentres("0042,Lab,Engineering")[0].command, {
    name: "saveCostCentre",
    fields: { code: "0042", name: "Lab", departmentId: "engineering", active: true },
  });
});

test("cost centres match by code without letter case", () => {
  assert.equal(planCostCentres("eng-01,Tools,Sales")[0].status, "unchanged");
});

test("a cost centre's move to another department is a change", () => {
  assert.deepEqual(planCostCentres("ENG-01,,Engineering")[0].details, ["Department: Engineering (was Sales)"]);
});

test("a new cost centre needs a department", () => {
  assert.equal(planCostCentres("0042,Lab,")[0].cause, "Department: Enter a department");
});

test("a row whose cells are shifted by an unquoted comma is faulty", () => {
  assert.match(planCostCentres("0042,Lab, Sales,Engineering")[0].cause, /more cells than there are headings/);
});
