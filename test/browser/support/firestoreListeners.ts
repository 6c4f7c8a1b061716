import type { BrowserContext } from "@playwright/test";

// The Firestore emulator keeps the listeners of a page that was closed or reloaded, and runs them all on every write.
// Ten such pages make writes six times slower, so each test removes its own, using the SDK's WebChannel protocol.
// Terminating the channel, as `terminate(db)` does, does not remove them.

interface ListenMessage {
  database?: string;
  addTarget?: { targetId: number };
  removeTarget?: number;
}

interface Channel {
  /** The URL of the latest request, which holds the highest request ID. */
  url: URL;
  /** Everything that the page sent, indexed by its offset in the stream. */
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

/** Resends from offset 0, because an offline page's last messages never arrived. The server skips duplicates. */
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
  url.searchParams.set("RID", String(Number(url.searchParams.get("RID")) + 1));
  // Keeps the socket out of fetch's pool, where the next request could pick it up just as the emulator closes it.
  await fetch(url, { method: "POST", body, headers: { Connection: "close" } });
}

/** Returns the function that removes the context's listeners. Call it after closing the context. */
export function trackFirestoreListeners(context: BrowserContext) {
  const channels: Channel[] = [];

  context.on("request", (request) => {
    const url = new URL(request.url());
    if (!url.pathname.endsWith("/Listen/channel") || !request.postData()) return;

    // Only the handshake, which opens a channel, has no session ID.
    if (!url.searchParams.has("SID")) channels.push({ url, messages: [] });
    const channel = channels.at(-1);
    channel.url = url;

    const body = new URLSearchParams(request.postData());
    for (let index = 0; index < Number(body.get("count")); index += 1) {
      channel.messages[Number(body.get("ofs")) + index] = JSON.parse(body.get(`req${index}___data__`));
    }
  });

  return () => Promise.all(channels.filter(({ url }) => url.searchParams.has("SID")).map(removeOpenTargets));
}
