const { Agent } = require("node:http");
const NodeXMLHttpRequest = require("xhr2");

// Both clients open a connection per request. The emulators close idle ones, and reusing those fails with ECONNRESET.

const httpAgent = new Agent({ keepAlive: false });
NodeXMLHttpRequest.nodejsSet({ httpAgent });

class XMLHttpRequest extends NodeXMLHttpRequest {
  send(body) {
    // Firestore passes "" as the body of a GET, for which xhr2 logs a warning.
    super.send(body || null);
  }
}

function fetchWithoutKeepAlive(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set("Connection", "close");
  return fetch(url, { ...options, headers });
}

/** Lets the process exit while requests are pending. The emulator can hold Firestore's final request for 30 seconds. */
function unrefOpenSockets() {
  for (const socket of Object.values(httpAgent.sockets).flat()) socket.unref();
}

module.exports = { XMLHttpRequest, fetchWithoutKeepAlive, unrefOpenSockets };
