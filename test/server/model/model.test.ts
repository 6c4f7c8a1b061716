import assert from "node:assert/strict";
import { after, test } from "node:test";
import { getContent } from "../../../domain/changes";
import { DAY_MS } from "../../../domain/days";
import type { AnyRecord } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Receipt } from "../../../domain/schemas/commands";
import { workflow } from "../../../domain/workflow";
import { closeOverdue } from "../../../functions/src/records/closeOverdue";
import { ownBackend } from "../../support/backend";
import { makeCompany } from "../../support/company";
import { assertEveryStateCanEnd, createStateSample, getStateKey, type StateSample } from "./endings";
import { checkInvariants } from "./invariants";
import { createCallGenerator, type Call } from "./randomCalls";

const STEPS = Number(process.env.MODEL_STEPS ?? 800);
const SEED = process.env.MODEL_SEED ?? "1";
const STEPS_BETWEEN_AUDITS = Math.ceil(STEPS / 10);

const backend = ownBackend();
after(backend.wipe);

const runCall = ({ name, callerId, input }: Call, now: number) => backend.call(name, { id: callerId }, input, now);

function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof Refusal)) throw error;
}

test(`${STEPS} random commands from seed ${SEED} leave every record, timeline, number and sum right`, async (t) => {
  let now = Date.parse("2026-11-15T05:00:00Z");
  const company = await makeCompany(backend, now);
  const records = new Map<string, AnyRecord>();
  const random = createCallGenerator(SEED, company, records);
  const stored: [Call, Receipt][] = [];

  const samplesByState = new Map<string, StateSample>();

  async function reloadRecord(reference: Pick<AnyRecord, "kind" | "id">) {
    const record = await company.reload(reference);
    records.set(record.id, record);
    if (record.kind === "pr") await reloadRecord({ kind: "nfa", id: record.nfaId });
    const sample = createStateSample(record, records);
    if (sample) samplesByState.set(getStateKey(record), sample);
    return record;
  }

  async function makeCall(call: Call) {
    const { id, version, entityType: kind } = call.input;
    const receipt = await runCall(call, now).catch(ignoreRefusal);
    const before = records.get(id);
    if (!kind || !(receipt ?? before)) return;

    const record = await reloadRecord({ kind, id });
    if (!receipt) return assert.equal(record.lastSeq, before.lastSeq);
    random.coveredKeys.add(call.coverageKey);
    if (call.name !== "addComment") assert.equal(version, before?.version ?? 0, "a stale version was accepted");
    if (before?.approvedAt) assert.deepEqual(getContent(record), getContent(before));
    if (record.lastSeq !== before?.lastSeq) stored.push([call, receipt]);
  }

  async function repeatCall([call, receipt]: [Call, Receipt]) {
    const caller = await backend.read("users", call.callerId);
    if (caller.active && caller.roles.length > 0) assert.deepEqual(await runCall(call, now), receipt);
    else await assert.rejects(runCall(call, now), { reason: "no-access" });

    const before = records.get(receipt.id);
    assert.equal((await company.reload(before)).lastSeq, before.lastSeq, "a repeat acted again");
  }

  async function runSchedule() {
    if ((await closeOverdue(backend.context(now))) === 0) return;
    const delivered = [...records.values()].filter(({ status }) => status === "delivered");
    for (const record of delivered) await reloadRecord(record);
  }

  for (let step = 1; step <= STEPS; step += 1) {
    now += random.drawInteger(DAY_MS);
    const call = await random.drawCall(now);
    try {
      await makeCall(call);
      if (stored.length > 0 && random.drawOneIn(10)) await repeatCall(random.drawItem(stored));
      if (random.drawOneIn(25)) await runSchedule();
      if (step % STEPS_BETWEEN_AUDITS === 0) await checkInvariants(company);
    } catch (cause) {
      throw new Error(`By step ${step}: ${JSON.stringify(call)}`, { cause });
    }
  }

  const events = await checkInvariants(company);
  t.diagnostic(
    `${records.size} records, ${stored.length} stored calls, ${events.length} events, ${samplesByState.size} open states`,
  );
  // The usual run must be worth running; any other seed may miss a rare action.
  const untried = Object.keys(workflow).filter((action) => !events.some((event) => event.action === action));
  if (!process.env.MODEL_SEED && !process.env.MODEL_STEPS) assert.deepEqual(untried, []);

  const samples = [...samplesByState.values()];
  const { requester, hod, buyer, otherBuyer } = company;
  await company.addPerson("Sunil", ["buyer"]);
  await t.test("someone can end a record from every state reached", () => assertEveryStateCanEnd(company, samples, []));
  await t.test("also with its requester deactivated", () => assertEveryStateCanEnd(company, samples, [requester, hod]));
  await t.test("also with its buyer deactivated", () => assertEveryStateCanEnd(company, samples, [buyer, otherBuyer]));
});
