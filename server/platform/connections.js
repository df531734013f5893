import { STATUS_CODES } from "node:http";

import { MINUTE } from "@tarim-agi/rules/time";

// A client that sends or reads slowly holds a connection and its buffers. A phone on a weak signal
// is slow too, so a body is judged by its silences, and only loosely by its total time.
const HEADERS_MS = 10_000;
const BODY_SILENCE_MS = 15_000;
const REQUEST_MS = 5 * MINUTE;
const SILENCE_MS = MINUTE;

const TOO_SLOW = [408, "too_slow", "İstek zamanında ulaşmadı. Bağlantınızı kontrol edip yeniden deneyin."];
const UNREADABLE = [400, "unreadable", "İstek okunamadı. Yeniden deneyin."];
const REFUSALS = {
  ERR_HTTP_REQUEST_TIMEOUT: TOO_SLOW,
  HPE_HEADER_OVERFLOW: [431, "too_large", "İsteğin adresi veya başlıkları çok uzun."],
};

function refuse(socket, [status, code, message]) {
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "content-type: application/json; charset=utf-8",
    `content-length: ${Buffer.byteLength(body)}`,
    "connection: close",
  ];
  if (socket.writable) socket.write(`${head.join("\r\n")}\r\n\r\n${body}`);
  socket.destroy();
}

/** Refuses, in Turkish, what never becomes a whole request. Call it before the server listens. */
export function guardConnections(server) {
  Object.assign(server, {
    headersTimeout: HEADERS_MS,
    requestTimeout: REQUEST_MS,
    timeout: SILENCE_MS,
    connectionsCheckingInterval: 1000,
  });

  server.removeAllListeners("clientError");
  server.on("clientError", (error, socket) => refuse(socket, REFUSALS[error.code] ?? UNREADABLE));

  server.on("request", (request, response) => {
    if (request.method === "GET") return;
    response.setTimeout(BODY_SILENCE_MS, (socket) => {
      if (response.headersSent) socket.destroy();
      else if (!request.complete) refuse(socket, TOO_SLOW);
    });
  });
}
