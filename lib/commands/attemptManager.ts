import type { Receipt } from "../../domain/schemas/commands";
import {
  getOpenCalls,
  hasExpired,
  IDLE_ATTEMPT,
  isCompletedBy,
  reduceAttempt,
  restoreAttempt,
  type Attempt,
  type AttemptEvent,
  type Call,
} from "./attempt";
import { NOT_SAVED, SUPERSEDED, toFailure, type Failure } from "./failure";
import type { CommandRequest, Intent } from "./intent";

export interface StoredAttempt {
  format: 2;
  key: string;
  input: unknown;
  editedAt: number;
  calls: Call[];
}

export interface AttemptStorage {
  put: (key: string, attempt: StoredAttempt) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface CommandServer {
  /** Rejects with the callable's error. */
  sendCall: (intent: Intent, target: Receipt, opId: string) => Promise<Receipt>;
  /** Reads the result of the call with `opId`, or null if none is stored. Rejects without a connection. */
  findReceipt: (opId: string) => Promise<Receipt | null>;
}

export type Outcome = { call: Call; isRecovered: boolean } & ({ receipt: Receipt } | { failure: Failure });
type OutcomeHandler = (outcome: Outcome) => void;
type SaveState = "saving" | "saved" | "failed";

interface Dependencies {
  storage: AttemptStorage;
  server: CommandServer;
  createOpId: () => string;
  /** Gets each outcome that no mounted form or sheet handles. */
  onUnhandledOutcome: OutcomeHandler;
}

/** Runs one user's attempts, each under its own key: stores them, sends their calls and finds out their outcomes. */
export function createAttemptManager(storedAttempts: StoredAttempt[], dependencies: Dependencies) {
  const { storage, server, createOpId, onUnhandledOutcome } = dependencies;
  const attempts = new Map(
    storedAttempts.map(({ key, input, editedAt, calls }) => [key, restoreAttempt(input, editedAt, calls)]),
  );
  const saveStates = new Map<string, SaveState>(storedAttempts.map(({ key }) => [key, "saved"]));
  const outcomeHandlers = new Map<string, OutcomeHandler>();
  const listeners = new Set<() => void>();
  const dirtyKeys = new Set<string>();
  const opIdsBeingRead = new Set<string>();
  let writeQueue = Promise.resolve();
  let isStopped = false;

  const getAttempt = (key: string): Attempt => attempts.get(key) ?? IDLE_ATTEMPT;
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const reportOutcome = (key: string, outcome: Outcome) => (outcomeHandlers.get(key) ?? onUnhandledOutcome)(outcome);

  /** Writes the latest state, so changes that were made during the previous write share this one. */
  async function writeAttempt(key: string) {
    if (!dirtyKeys.delete(key)) return;
    const { input, editedAt } = getAttempt(key);
    const calls = getOpenCalls(getAttempt(key));
    try {
      if (input === null && calls.length === 0) await storage.remove(key);
      else await storage.put(key, { format: 2, key, input, editedAt, calls });
      saveStates.set(key, "saved");
    } catch {
      saveStates.set(key, "failed");
    }
    notifyListeners();
  }

  function dispatch(key: string, event: AttemptEvent): Attempt {
    const attempt = reduceAttempt(getAttempt(key), event);
    if (attempt === getAttempt(key)) return attempt;
    attempts.set(key, attempt);
    dirtyKeys.add(key);
    writeQueue = writeQueue.then(() => writeAttempt(key));
    notifyListeners();
    return attempt;
  }

  function handleReceipt(key: string, opId: string, receipt: Receipt, isRecovered: boolean) {
    const attempt = getAttempt(key);
    // The reply to a retry and a read can both report one call.
    const call = getOpenCalls(attempt).find((each) => each.opId === opId);
    if (isStopped || !call) return;
    dispatch(key, { type: "call-stored", call });
    if (isCompletedBy(attempt, call)) reportOutcome(key, { call, isRecovered, receipt });
    else if (attempt.input === null) onUnhandledOutcome({ call, isRecovered, receipt });
    else reportOutcome(key, { call, isRecovered, failure: SUPERSEDED });
  }

  function handleFailure(key: string, call: Call, failure: Failure) {
    if (isStopped || getAttempt(key).pendingCall !== call) return;
    dispatch(key, { type: "call-failed", failure });
    reportOutcome(key, { call, isRecovered: false, failure });
    void readOutcomes();
  }

  function handleMiss(key: string, call: Call) {
    if (isStopped) return;
    const previousFailure = getAttempt(key).failure;
    const { failure } = dispatch(key, { type: "call-not-found", opId: call.opId });
    if (failure === NOT_SAVED && failure !== previousFailure) reportOutcome(key, { call, isRecovered: true, failure });
  }

  async function readOutcome(key: string, call: Call) {
    if (hasExpired(call) || opIdsBeingRead.has(call.opId)) return;
    opIdsBeingRead.add(call.opId);
    const [read] = await Promise.allSettled([server.findReceipt(call.opId)]);
    opIdsBeingRead.delete(call.opId);
    if (read.status === "rejected") return;
    if (read.value) handleReceipt(key, call.opId, read.value, true);
    else handleMiss(key, call);
  }

  /** Reads whether each unconfirmed call was stored. It never sends one. */
  async function readOutcomes() {
    await Promise.all(
      [...attempts].flatMap(([key, { unconfirmedCalls }]) => unconfirmedCalls.map((call) => readOutcome(key, call))),
    );
  }

  /** Does nothing while a call of `key` is pending. If storage fails, the call is sent all the same. */
  async function send(key: string, request: CommandRequest) {
    if (isStopped || getAttempt(key).pendingCall) return;
    const call = dispatch(key, { type: "tapped", request, newOpId: createOpId() }).pendingCall as Call;
    await writeQueue;
    await server.sendCall(request.intent, call.target, call.opId).then(
      (receipt) => handleReceipt(key, call.opId, receipt, false),
      (error: unknown) => handleFailure(key, call, toFailure(error)),
    );
  }

  return {
    getAttempt,
    listAttempts: () => [...attempts.values()],
    getSaveState: (key: string): SaveState => saveStates.get(key) ?? "saving",
    setInput: (key: string, input: unknown) => void dispatch(key, { type: "edited", input, time: Date.now() }),
    discardInput: (key: string) => void dispatch(key, { type: "discarded" }),
    dismissFailure: (key: string) => void dispatch(key, { type: "failure-dismissed" }),
    send,
    readOutcomes,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Directs the outcomes of `key` to `handler`, until the returned function is called. */
    handleOutcomes: (key: string, handler: OutcomeHandler) => {
      outcomeHandlers.set(key, handler);
      return () => {
        if (outcomeHandlers.get(key) === handler) outcomeHandlers.delete(key);
      };
    },
    /** Ignores every later reply. Open calls stay in storage for the user's next session. */
    stop: () => {
      isStopped = true;
    },
  };
}

export type AttemptManager = ReturnType<typeof createAttemptManager>;
