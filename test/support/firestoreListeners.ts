// The Firestore emulator keeps the listeners of a client that has gone, and runs them all on every write, until writes
// take seconds. So each test removes its own, using the SDK's WebChannel protocol. Terminating a channel does not remove
// them and makes it impossible to, so the caller must keep the SDK's terminate requests from the emulator.

interface ListenMessage {
  database?: string;
  addTarget?: { targetId: number };
  removeTarget?: number;
}

interface Channel {
  /** Null until a request after the handshake names it. */
  sessionId: string | null;
  /** The URL of the latest request with messages, which holds the highest request ID. */
  url: URL;
  /** Everything that the client sent, indexed by its offset in the stream. */
  messages: ListenMessage[];
}

function getOpenTargetIds(messages: ListenMessage[]): number[] {
  const targetIds = new Set<number>();
  for (const { addTarget, removeTarget } of messages) {
    if (addTarget) targetIds.add(addTarget.targetId);
    else targetIds.delete(removeTarget);
  }
  return [...targetIds];
}

/** Resends from offset 0, because an offline client's last messages never arrived. The server skips duplicates. */
async function removeOpenTargets(channel: Channel) {
  const { url } = channel;
  // Playwright can miss a request while a route is being added, which leaves a hole in the array.
  const messages = Array.from(channel.messages, (message) => message ?? {});
  const removals = getOpenTargetIds(messages).map((id) => ({
    database: url.searchParams.get("database"),
    removeTarget: id,
  }));
  const stream = [...messages, ...removals];
  const body = new URLSearchParams({ count: String(stream.length), ofs: "0" });
  stream.forEach((message, index) => body.set(`req${index}___data__`, JSON.stringify(message)));
  url.searchParams.set("SID", channel.sessionId);
  url.searchParams.set("RID", String(Number(url.searchParams.get("RID")) + 1));
  // Keeps the socket out of fetch's pool, where the next request could pick it up just as the emulator closes it.
  await fetch(url, { method: "POST", body, headers: { Connection: "close" } });
}

/** Follows the requests of one client, which has one channel open at a time. */
export function createListenerTracker() {
  const channels: Channel[] = [];

  function recordRequest(requestUrl: string, requestBody: string | null) {
    const url = new URL(requestUrl);
    if (!url.pathname.endsWith("/Listen/channel")) return;

    // Only the handshake, which opens a channel, has no session ID.
    const sessionId = url.searchParams.get("SID");
    if (sessionId === null && requestBody) channels.push({ sessionId, url, messages: [] });
    const channel = channels.findLast((each) => each.sessionId === sessionId) ?? channels.at(-1);
    if (!channel || (channel.sessionId ??= sessionId) !== sessionId || !requestBody) return;

    channel.url = url;
    const body = new URLSearchParams(requestBody);
    for (let index = 0; index < Number(body.get("count")); index += 1) {
      channel.messages[Number(body.get("ofs")) + index] = JSON.parse(body.get(`req${index}___data__`));
    }
  }

  /** Call it once the client has stopped. */
  async function removeListeners() {
    await Promise.all(
      channels
        .splice(0)
        .filter(({ sessionId }) => sessionId !== null)
        .map(removeOpenTargets),
    );
  }

  return { recordRequest, removeListeners };
}
