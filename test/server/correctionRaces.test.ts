import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { DAY_MS } from "../../domain/days";
import { closeOverdue } from "../../functions/src/records/closeOverdue";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { runBeforeNextCommit } from "../support/races";
import { getRefundInput, REMARKS } from "../support/records";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

/** A call, and the reason for which it is refused when it loses. */
type Contender = [call: () => Promise<unknown>, reason: string];

const prepareNfaRace = (name: "undoDecision" | "voidRecord") => async (): Promise<Contender[]> => {
  const nfa = await company.nfaIn("approved");
  return [
    [() => company.requestIn("draft", { fields: { nfaId: nfa.id } }), "nfa-not-usable"],
    [() => company.act(name, company.hod, nfa, { remarks: REMARKS }), "nfa-has-requests"],
  ];
};

const RACES: Record<string, () => Promise<Contender[]>> = {
  async "Undo against Assign to me"() {
    const request = await company.requestIn("hod_approved");
    return [
      [() => company.act("undoDecision", company.hod, request), "changed"],
      [() => company.act("assignBuyer", company.buyer, request), "changed"],
    ];
  },
  async "Withdraw against Approve"() {
    const request = await company.requestIn("submitted");
    return [
      [() => company.act("withdrawRecord", company.requester, request), "changed"],
      [() => company.act("decideRequest", company.hod, request, { decision: "approve" }), "changed"],
    ];
  },
  async "two refunds of one remainder"() {
    const request = await company.requestIn("placed");
    const refundAll = () =>
      company.act("recordRefund", company.buyer, request, getRefundInput(request, { amountPaise: request.paidPaise }));
    return [
      [refundAll, "changed"],
      [refundAll, "changed"],
    ];
  },
  "a new request against undoing its NFA": prepareNfaRace("undoDecision"),
  "a new request against voiding its NFA": prepareNfaRace("voidRecord"),
};

for (const [title, prepareRace] of Object.entries(RACES)) {
  for (const [winnerIndex, winnerLabel] of ["first", "second"].entries()) {
    test(`${title}: when the ${winnerLabel} commits after the other has read, the other is refused`, async (t) => {
      const contenders = await prepareRace();
      const [callWinner] = contenders[winnerIndex];
      const [callLoser, reason] = contenders[1 - winnerIndex];
      let hasWinnerCommitted = false;
      runBeforeNextCommit(t, backend.db, async () => {
        await callWinner();
        hasWinnerCommitted = true;
      });

      await assert.rejects(callLoser(), { reason });
      assert.equal(hasWinnerCommitted, true);
    });
  }
}

async function prepareClosingRace() {
  const request = await company.requestIn("delivered", { now: Date.now() - 8 * DAY_MS });
  return {
    request,
    reportProblem: () => company.act("reportProblem", company.requester, request, { note: "Not received" }),
    runHourlyJob: () => closeOverdue(backend.context()),
  };
}

test("a problem reported after the hourly job has read the request keeps it open", async (t) => {
  const { request, reportProblem, runHourlyJob } = await prepareClosingRace();
  runBeforeNextCommit(t, backend.db, reportProblem);

  assert.equal(await runHourlyJob(), 0);
  assertHas(await company.reload(request), { status: "placed", closedAt: null });
});

test("a problem is refused when the hourly job closes the request before its commit", async (t) => {
  const { request, reportProblem, runHourlyJob } = await prepareClosingRace();
  runBeforeNextCommit(t, backend.db, runHourlyJob);

  await assert.rejects(reportProblem(), { reason: "changed" });
  assertHas(await company.reload(request), { status: "closed", problem: null });
});
