const { Agent } = require("node:http");
const NodeXMLHttpRequest = require("xhr2");

// Both clients open a connection per request. The emulators close idle ones, and reusing those fails with ECONNRESET.

NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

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

module.exports = { XMLHttpRequest, fetchWithoutKeepAlive };
