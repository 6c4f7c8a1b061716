// The Firestore emulator keeps the listeners of a client that has gone, and runs them all on every write, until writes
// take seconds. So each test removes its own, using the SDK's WebChannel protocol. Terminating a channel does not remove
// them and makes it impossible to, so the caller must keep the SDK's terminate requests from the emulator.

// Playwright can miss a request while a route is being added, or as a page closes.
const MAX_UNRECORDED_REQUESTS = 5;
const MAX_UNRECORDED_MESSAGES = 30;

interface Channel {
  /** Null until a request after the handshake names it. */
  sessionId: string | null;
  /** The URL of the latest request with messages, which holds the highest request ID. */
  url: URL;
  messageCount: number;
}

/**
 * Removes every target that the client can have added; the SDK numbers them 2, 4, 6 and so on. The list is sent twice
 * from offset 0, because the server skips the offsets that it has already received.
 */
async function removeTargets({ sessionId, url, messageCount }: Channel, maxTargetId: number) {
  const targetCount = Math.max(maxTargetId / 2, messageCount) + MAX_UNRECORDED_MESSAGES;
  const body = new URLSearchParams({ count: String(2 * targetCount), ofs: "0" });
  for (let index = 0; index < 2 * targetCount; index += 1) {
    const message = { database: url.searchParams.get("database"), removeTarget: 2 * ((index % targetCount) + 1) };
    body.set(`req${index}___data__`, JSON.stringify(message));
  }
  url.searchParams.set("SID", sessionId);
  // The emulator ignores a request whose ID is out of sequence, and the last one that it received is not known exactly.
  const lastRequestId = Number(url.searchParams.get("RID"));
  for (let requestId = lastRequestId - 1; requestId <= lastRequestId + MAX_UNRECORDED_REQUESTS; requestId += 1) {
    url.searchParams.set("RID", String(requestId));
    // Keeps the socket out of fetch's pool, where the next request could pick it up just as the emulator closes it.
    await fetch(url, { method: "POST", body, headers: { Connection: "close" } });
  }
}

/** Follows the requests of one client, which has one channel open at a time. */
export function createListenerTracker() {
  const channels: Channel[] = [];

  function recordRequest(requestUrl: string, requestBody: string | null) {
    const url = new URL(requestUrl);
    if (!url.pathname.endsWith("/Listen/channel")) return;

    // Only the handshake, which opens a channel, has no session ID.
    const sessionId = url.searchParams.get("SID");
    if (sessionId === null && requestBody) channels.push({ sessionId, url, messageCount: 0 });
    const channel = channels.findLast((candidate) => [sessionId, null].includes(candidate.sessionId));
    if (!channel) return;
    channel.sessionId = sessionId;
    if (!requestBody) return;

    const body = new URLSearchParams(requestBody);
    channel.url = url;
    channel.messageCount = Math.max(channel.messageCount, Number(body.get("ofs")) + Number(body.get("count")));
  }

  /** Call it once the client has stopped. */
  async function removeListeners() {
    // Target IDs continue from one channel to the next.
    const maxTargetId = 2 * channels.reduce((total, { messageCount }) => total + messageCount, 0);
    const openedChannels = channels.splice(0).filter(({ sessionId }) => sessionId !== null);
    await Promise.all(openedChannels.map((channel) => removeTargets(channel, maxTargetId)));
  }

  return { recordRequest, removeListeners };
}
