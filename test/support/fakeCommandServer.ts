import type { Reason } from "../../domain/refusals";
import type { Receipt } from "../../domain/schemas/commands";
import type { Intent } from "../../lib/commands/intent";

/** A request and its reply. The test decides when each of them arrives. */
interface Exchange {
  isRead: boolean;
  isDelivered: boolean;
  isSettled: boolean;
  deliverRequest: () => void;
  deliverReply: () => void;
  /** Fails it in the app. A request that has not arrived stays in flight. */
  fail: () => void;
}

const createRefusal = (reason: Reason) => Object.assign(new Error(reason), { details: { reason } });

const getText = (intent: Intent) => ("text" in intent ? intent.text : "note" in intent && intent.note) as string;

/** One record behind the callables' rules for `opId` and `version`, on a network that loses and reorders messages. */
export function createFakeCommandServer() {
  const events: { opId: string; text: string; receipt: Receipt }[] = [];
  const exchanges: Exchange[] = [];
  let version = 1;

  const findEvent = (opId: string) => events.find((event) => event.opId === opId);

  function runCommand(intent: Intent, target: Receipt, opId: string): Receipt {
    const earlierEvent = findEvent(opId);
    if (earlierEvent && earlierEvent.text !== getText(intent)) throw createRefusal("op-reused");
    if (earlierEvent) return earlierEvent.receipt;
    if (intent.name !== "addComment") {
      if (target.version !== version) throw createRefusal("changed");
      version += 1;
    }
    const receipt = { id: target.id, version };
    events.push({ opId, text: getText(intent), receipt });
    return receipt;
  }

  const startExchange = <T>(isRead: boolean, handleRequest: () => T) =>
    new Promise<T>((resolve, reject) => {
      let settle: () => void;
      const exchange: Exchange = {
        isRead,
        isDelivered: false,
        isSettled: false,
        deliverRequest() {
          exchange.isDelivered = true;
          try {
            const result = handleRequest();
            settle = () => resolve(result);
          } catch (error) {
            settle = () => reject(error);
          }
        },
        deliverReply() {
          exchange.isSettled = true;
          settle();
        },
        fail() {
          exchange.isSettled = true;
          reject(new Error("Network request failed"));
        },
      };
      exchanges.push(exchange);
    });

  function selectExchange(index: number, predicate: (exchange: Exchange) => boolean): Exchange | undefined {
    const candidates = exchanges.filter(predicate);
    return candidates[index % candidates.length];
  }

  function completeExchange(exchange: Exchange) {
    if (!exchange.isDelivered) exchange.deliverRequest();
    if (!exchange.isSettled) exchange.deliverReply();
  }

  return {
    sendCall: (intent: Intent, target: Receipt, opId: string) =>
      startExchange(false, () => runCommand(intent, target, opId)),
    findReceipt: (opId: string) => startExchange(true, () => findEvent(opId)?.receipt ?? null),
    getVersion: () => version,
    listStoredTexts: () => events.map(({ text }) => text),
    /** Another user's change. */
    changeRecord: () => void (version += 1),
    deliverRequest: (index: number) => selectExchange(index, (each) => !each.isDelivered)?.deliverRequest(),
    deliverReply: (index: number) =>
      selectExchange(index, (each) => each.isDelivered && !each.isSettled)?.deliverReply(),
    failConnection: (index: number) => selectExchange(index, (each) => !each.isSettled)?.fail(),
    completeReads: () => exchanges.filter(({ isRead }) => isRead).forEach(completeExchange),
    completeAll: () => exchanges.forEach(completeExchange),
  };
}
