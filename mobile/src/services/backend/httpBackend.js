import axios from 'axios';
import { ConnectionError, HttpError, UnexpectedReplyError } from './backendErrors.js';
import { createConcurrencyLimit } from './concurrencyLimit.js';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 120_000;
// Android allows five requests per host. Three bulk uploads and a pull always leave one free for a stop.
const MAX_BULK_UPLOADS = 3;

/** Describes a `status` that the server's own proxy can send. Returns null for a Wi-Fi login page's. */
function describeProxyStatus(status) {
  if (status === 413) return 'The upload is too large for the server.';
  if (status === 429) return 'The server is busy.';
  return status >= 500 && status !== 511 ? 'The server is having trouble.' : null;
}

function convertAxiosError({ response, code }) {
  if (!response) {
    return new ConnectionError(code === 'ETIMEDOUT' ? 'The server took too long to answer.' : undefined);
  }
  const { status, data, headers } = response;
  const message = typeof data?.message === 'string' ? data.message : describeProxyStatus(status);
  // Only the API's own 401 may end a session, and only its own 403 may refuse a photo.
  if (!message) return new UnexpectedReplyError();
  const retryAfterSeconds = Number(headers['retry-after']);
  return new HttpError(status, message, {
    details: data?.details,
    retryAfterMs: retryAfterSeconds >= 1 ? retryAfterSeconds * 1000 : undefined,
  });
}

/** The phone's only HTTP client. Every method but `login` takes the session token first. */
export function createHttpBackend(baseUrl) {
  const client = axios.create({
    baseURL: baseUrl,
    // A path from a reply must never redirect the token to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  // The limit is here and not in the queue, because each user of a phone has a queue.
  const runBulkUpload = createConcurrencyLimit(MAX_BULK_UPLOADS);
  const buildHeaders = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

  async function sendRequest(token, method, url, config = {}) {
    const headers = buildHeaders(token);
    const response = await client.request({ ...config, method, url, headers }).catch((error) => {
      throw convertAxiosError(error);
    });
    const contentType = response.headers['content-type'] ?? '';
    const isExpectedBody = config.responseType
      ? contentType.startsWith('image/jpeg')
      : response.data !== null && typeof response.data === 'object';
    // A captive portal answers 200 with HTML.
    if (response.status !== 204 && !isExpectedBody) throw new UnexpectedReplyError();
    return response.data;
  }

  /** Posts to a route that answers 204. A 200 is a Wi-Fi login page's, whatever its body. */
  function sendCommand(token, url, data) {
    return sendRequest(token, 'post', url, { data, validateStatus: (status) => status === 204 });
  }

  function uploadPhoto(token, { file, ...fields }) {
    const data = new FormData();
    Object.entries(fields).forEach(([name, value]) => data.append(name, value));
    data.append('file', file);
    return runBulkUpload(() => sendRequest(token, 'post', '/photos', { data, timeout: TRANSFER_TIMEOUT_MS }));
  }

  return {
    login: (data) => sendRequest(null, 'post', '/auth/login', { data, timeout: TRANSFER_TIMEOUT_MS }),
    logout: (token) => sendCommand(token, '/auth/logout'),
    changePassword: (token, data) => sendCommand(token, '/auth/password', data),
    pullChanges: (token, since) =>
      sendRequest(token, 'get', '/sync/pull', { params: { since }, timeout: TRANSFER_TIMEOUT_MS }),
    uploadPhoto,
    uploadCheck: (token, data) => runBulkUpload(() => sendRequest(token, 'post', '/checks', { data })),
    uploadStop: (token, data) => sendRequest(token, 'post', '/stop-events', { data }),
    listChecks: (token, params) => sendRequest(token, 'get', '/checks', { params }),
    getCheck: (token, checkId) => sendRequest(token, 'get', `/checks/${checkId}`),
    getStop: (token, stopId) => sendRequest(token, 'get', `/stop-events/${stopId}`),
    updateStop: (token, stopId, data) => sendRequest(token, 'patch', `/stop-events/${stopId}`, { data }),
    getTeamReview: (token, params) => sendRequest(token, 'get', '/team-review', { params }),
    markAlertsRead: (token, ids) => sendCommand(token, '/alerts/read', { ids }),
    downloadPhoto: (token, remotePath) =>
      sendRequest(token, 'get', remotePath, { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS }),
    getPhotoSource: (token, remotePath) => ({
      uri: client.getUri({ url: remotePath }),
      headers: buildHeaders(token),
    }),
  };
}
