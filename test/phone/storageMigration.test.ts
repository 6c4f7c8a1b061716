import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadAttempts } from "../../lib/storage/attemptStorage";
import { failStorageWrites } from "./support/storage";

// Phones hold input in this format indefinitely. If a test here fails, fix the code and keep the data.

const NFA_VALUES = {
  title: "Label printer",
  justification: "Dispatch writes labels by hand.",
  requirementDetails: "One thermal printer",
  budgetRef: "OPEX/26-27/9",
  departmentId: "department",
  costCentreId: null,
};

function writeForm(path: string) {
  const form = {
    format: 1,
    path,
    title: "Stored",
    id: "record",
    version: 0,
    opId: "op",
    savedAt: 5,
    values: NFA_VALUES,
  };
  return AsyncStorage.setItem(`mohar/form/user/${path}`, JSON.stringify(form));
}

const writeSheet = (name: string, editedFields: object) =>
  AsyncStorage.setItem(`mohar/sheet/user/record/${name}`, JSON.stringify({ format: 1, opId: "op", editedFields }));

test("an NFA form keeps its values and gains empty lines", async () => {
  await writeForm("/nfa/new");

  const [attempt] = await loadAttempts("user");

  expect(attempt.input).toMatchObject({ id: "record", version: 0, values: { ...NFA_VALUES, lines: [] } });
});

test("a new form and an edit of the same record both remain", async () => {
  await writeForm("/nfa/new");
  await writeForm("/nfa/record/edit");

  expect(await loadAttempts("user")).toHaveLength(2);
});

test("a migrated form is stored in format 2 only", async () => {
  await writeForm("/nfa/record/edit");

  await loadAttempts("user");

  expect(await AsyncStorage.getAllKeys()).toEqual(["mohar/attempt/user/form/nfa/record/edit"]);
});

test("a form that cannot be rewritten is loaded again by the next launch", async () => {
  await writeForm("/nfa/new");
  failStorageWrites();
  await loadAttempts("user");

  expect(await loadAttempts("user")).toMatchObject([{ input: { values: NFA_VALUES } }]);
});

test("a sheet keeps its opId", async () => {
  await writeSheet("comment", { note: "Which lab?" });

  expect(await loadAttempts("user")).toMatchObject([{ calls: [{ opId: "op" }] }]);
});

test("an order correction and an invoice correction of one request become one sheet", async () => {
  await writeSheet("correct_order", { sellerName: "Malabar Traders", note: "Wrong seller" });
  await writeSheet("correct_invoice", { invoiceRef: "INV-7", note: "Invoice came" });

  const attempts = await loadAttempts("user");

  const values = { sellerName: "Malabar Traders", invoiceRef: "INV-7", note: "Wrong seller\nInvoice came" };
  expect(attempts).toMatchObject([{ key: "sheet/record/correct_order", input: { values } }]);
});
