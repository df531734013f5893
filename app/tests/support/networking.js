import { once } from "node:events";
import { request } from "node:http";

import { phone, readFile, writeFile } from "./phone";
import { server } from "./server";

const BOUNDARY = "phone-boundary";
// Android's module takes headers as pairs, and iOS's as an object.
const entriesOf = (headers) => (Array.isArray(headers) ? headers : Object.entries(headers));

function multipart(parts) {
  const chunks = parts.flatMap(({ headers, string, uri }) => [
    `--${BOUNDARY}\r\n`,
    ...entriesOf(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    "\r\n",
    string ?? readFile(uri),
    "\r\n",
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

// A blob stays on the native side under an id. Here its id is its content.
const blobOf = (bytes, { headers }) => ({
  blobId: bytes.toString("base64"),
  offset: 0,
  size: bytes.length,
  type: headers["content-type"],
});

/** The native half of expo-file-system's download, which rejects unless the status is 2xx. */
export async function downloadFile(url, { uri }, { headers }) {
  const [response] = await once(request(url, { headers, agent: false }).end(), "response");
  if (response.statusCode >= 300) throw new Error(`${url} returned ${response.statusCode}`);
  return writeFile(uri, Buffer.concat(await response.toArray()));
}

/** The native half of React Native's XMLHttpRequest, on Node's HTTP client. `emit` raises its events. */
export function networking(platform, emit) {
  const open = new Map();
  let lastId = 0;

  function send(id, { method, url, headers: given, data, responseType }) {
    phone.requests.push(url);
    if (!url.startsWith(`${server.url}/`)) throw new Error(`The app called ${url}, which is not its server`);

    const headers = Object.fromEntries(entriesOf(given).map(([name, value]) => [name.toLowerCase(), value]));
    // Like Android, this keeps a type that it is given and adds the boundary.
    if (data.formData)
      headers["content-type"] = `${headers["content-type"] ?? "multipart/form-data"}; boundary=${BOUNDARY}`;
    const body = data.formData ? multipart(data.formData) : data.string;

    const call = request(url, { method, headers, agent: false }, async (response) => {
      const bytes = Buffer.concat(await response.toArray().catch(() => []));
      if (phone.losesResponseTo === `${method} ${new URL(url).pathname}`) {
        phone.losesResponseTo = null;
        emit("didCompleteNetworkResponse", [id, "Connection reset", false]);
        return;
      }
      emit("didReceiveNetworkResponse", [id, response.statusCode, response.headers, url]);
      emit("didReceiveNetworkData", [
        id,
        responseType === "blob" ? blobOf(bytes, response) : bytes.toString(),
      ]);
      emit("didCompleteNetworkResponse", [id, null, false]);
    });
    call.on("error", ({ message }) => emit("didCompleteNetworkResponse", [id, message, false]));
    call.end(body, () => body && emit("didSendNetworkData", [id, body.length, body.length]));
    open.set(id, call);
  }

  const sendRequest = {
    android: (method, url, id, headers, data, responseType) =>
      send(id, { method, url, headers, data, responseType }),
    ios(query, onId) {
      onId((lastId += 1));
      send(lastId, query);
    },
  };
  return { sendRequest: sendRequest[platform], abortRequest: (id) => open.get(id).destroy() };
}
