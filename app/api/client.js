import axios from "axios";

import { SERVER_URL } from "#/device/serverAddress";
import { tokenStore } from "#/device/tokenStore";
import { useConnection } from "#/stores/connection";
import { useSession } from "#/stores/session";
import { COMMON } from "#/text/common";

export const TIMEOUT_MS = 15_000;

/** A failed call. `message` is Turkish and fit to show; `status` is missing if no response came. */
class ApiError extends Error {
  constructor({ code, message, fields, current, status }) {
    super(message);
    Object.assign(this, { code, fields, current, status });
  }
}

export const offlineError = () => new ApiError({ code: "offline", message: COMMON.offline.cannotWrite });
const timeoutError = () => new ApiError({ code: "timeout", message: COMMON.failure.timeout });

export const http = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

http.interceptors.request.use((config) => {
  const { token } = useSession.getState();
  if (token) config.headers.Authorization ??= `Bearer ${token}`;
  return config;
});

async function noteSessionEnd({ code, message }, { headers }) {
  const { token } = useSession.getState();
  // A late response to an earlier sign-in says nothing about this one.
  if (headers.Authorization !== `Bearer ${token}`) return;
  if (code === "account_deleted") {
    useSession.setState({ deletionNotice: message });
    return;
  }
  useSession.setState({ token: null });
  // Another tab may have signed in again since.
  if ((await tokenStore.read()) === token) await tokenStore.erase();
}

function toApiError({ code, config, response }) {
  // Only a stalled upload is ever cancelled.
  if (["ECONNABORTED", "ETIMEDOUT", "ERR_CANCELED"].includes(code)) return timeoutError();

  // A response without our shape is a proxy's.
  const refusal = response?.data?.code ? response.data : null;
  if (!response || (!refusal && response.status >= 502)) {
    useConnection.setState({ reachesServer: false });
    return offlineError();
  }
  if (["not_signed_in", "account_deleted"].includes(refusal?.code)) noteSessionEnd(refusal, config);
  return new ApiError({ message: COMMON.failure.unknown, ...refusal, status: response.status });
}

http.interceptors.response.use(
  (response) => {
    useConnection.setState({ reachesServer: true });
    return response;
  },
  (error) => Promise.reject(toApiError(error)),
);

const bodyOf = ({ data }) => data;

/** Calls that return the body. */
export const api = {
  get: (path, params) => http.get(path, { params }).then(bodyOf),
  post: (path, body = {}) => http.post(path, body).then(bodyOf),
  put: (path, body = {}) => http.put(path, body).then(bodyOf),
  delete: (path) => http.delete(path).then(bodyOf),
};

/** Every item of a list that a limit keeps short. */
export async function allPages(path, query) {
  const { items, nextPage } = await api.get(path, query);
  return nextPage ? [...items, ...(await allPages(path, { ...query, page: nextPage }))] : items;
}

/** A path with its values escaped: an id may come straight from the address bar. */
export const path = (parts, ...values) => String.raw({ raw: parts }, ...values.map(encodeURIComponent));
