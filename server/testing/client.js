import assert from "node:assert/strict";

import { samplePhoto } from "./samples.js";

const METHODS = ["get", "post", "put", "delete"];

/**
 * Calls the API over HTTP as one user. `client.get(path)` returns `{ status, headers, body }`;
 * `client.ok.get(path)` fails the test on a refusal, and returns the body.
 */
export function createClient(origin, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const receivesJson = response.headers.get("content-type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: receivesJson ? JSON.parse(bytes) : bytes,
    };
  }

  async function upload(bytes, purpose = "") {
    const form = new FormData();
    form.set("file", new Blob([bytes ?? (await samplePhoto())], { type: "image/jpeg" }), "photo.jpg");
    return call("post", `/uploads?purpose=${purpose}`, form);
  }

  const succeeding =
    (send) =>
    async (...request) => {
      const { status, body } = await send(...request);
      assert.ok(status < 300, `${request[0]} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    };

  const calls = { ...Object.fromEntries(METHODS.map((method) => [method, call.bind(null, method)])), upload };
  const ok = Object.fromEntries(Object.entries(calls).map(([name, send]) => [name, succeeding(send)]));

  /** Every item of a list, through all of its pages. */
  async function all(path, page = "") {
    const { items, nextPage } = await ok.get(`${path}${path.includes("?") ? "&" : "?"}page=${page}`);
    return nextPage ? [...items, ...(await all(path, nextPage))] : items;
  }

  return { ...calls, ok, all, token, origin };
}

export const idsOf = (items) => items.map(({ id }) => id);
