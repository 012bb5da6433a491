import { getToken, setToken } from './session.js';

const REQUEST_TIMEOUT_MS = 60_000;
const UNREACHABLE_MESSAGE = 'Cannot reach the server. Check your connection and try again.';

/** `status` is 0 when no complete reply arrived. `details` is a list of `{ path, message }`. */
class ApiError extends Error {
  constructor(status, { message = UNREACHABLE_MESSAGE, details = [] } = {}) {
    super(message);
    this.status = status;
    this.details = details;
  }

  get isTransient() {
    return this.status === 0 || this.status >= 500;
  }
}

function throwUnreachable() {
  throw new ApiError(0);
}

/** Appends the `query` values that are set to `path`. */
export function buildPath(path, query = {}) {
  const search = String(new URLSearchParams(Object.entries(query).filter(([, value]) => value)));
  return search ? `${path}?${search}` : path;
}

async function fetchResponse(path, options) {
  const token = getToken();
  const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await fetch(`/admin${path}`, { ...options, headers }).catch(throwUnreachable);
  if (response.ok) return response;

  const problem = await response.json().catch(() => ({}));
  // A late refusal of an old token must not end the session that replaced it.
  if (problem.code === 'unauthenticated' && token === getToken()) setToken(null);
  throw new ApiError(response.status, problem);
}

export async function callApi(method, path, body) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetchResponse(path, { method, body: JSON.stringify(body), signal });
  return response.status === 204 ? null : response.json().catch(throwUnreachable);
}

/** Updates `item` in the collection at `path`, or creates a new one when `item` has no id. */
export function saveItem(path, item, values) {
  return item.id ? callApi('PATCH', `${path}/${item.id}`, values) : callApi('POST', path, values);
}

export async function fetchBlob(path, signal) {
  return (await fetchResponse(path, { signal })).blob().catch(throwUnreachable);
}
