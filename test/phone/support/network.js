const { Agent } = require("node:http");
const tsx = require("tsx/cjs/api");
const NodeXMLHttpRequest = require("xhr2");

const { createListenerTracker } = tsx.require("../../support/firestoreListeners.ts", module.filename);

const { recordRequest, removeListeners } = createListenerTracker();

// Both clients open a connection per request. The emulators close idle ones, and reusing those fails with ECONNRESET.

const httpAgent = new Agent({ keepAlive: false });
NodeXMLHttpRequest.nodejsSet({ httpAgent });

class XMLHttpRequest extends NodeXMLHttpRequest {
  open(method, url, ...options) {
    this.requestUrl = String(url);
    super.open(method, url, ...options);
  }

  send(body) {
    // `removeListeners` needs the channel to stay open.
    if (this.requestUrl.includes("TYPE=terminate")) return;
    recordRequest(this.requestUrl, body);
    // Firestore passes "" as the body of a GET, for which xhr2 logs a warning.
    super.send(body || null);
  }
}

function fetchWithoutKeepAlive(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set("Connection", "close");
  return fetch(url, { ...options, headers });
}

/** Lets the process exit while requests are pending. The emulator holds Firestore's long poll for 30 seconds. */
function unrefOpenSockets() {
  for (const socket of Object.values(httpAgent.sockets).flat()) socket.unref();
}

module.exports = { XMLHttpRequest, fetchWithoutKeepAlive, removeListeners, unrefOpenSockets };
