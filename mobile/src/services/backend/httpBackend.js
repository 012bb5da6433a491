import axios from 'axios';
import { ConnectionError, HttpError, UnexpectedReplyError } from './backendErrors.js';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 120_000;

function convertAxiosError({ response, code }) {
  if (!response) {
    return new ConnectionError(code === 'ETIMEDOUT' ? 'The server took too long to answer.' : undefined);
  }
  const { status, data, headers } = response;
  const fallbackMessage = status >= 500 ? 'The server is having trouble.' : 'The server refused the request.';
  return new HttpError(status, typeof data?.message === 'string' ? data.message : fallbackMessage, {
    details: data?.details,
    retryAfterMs: Number(headers['retry-after']) * 1000 || undefined,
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

  function uploadPhoto(token, { file, ...fields }) {
    const data = new FormData();
    Object.entries(fields).forEach(([name, value]) => data.append(name, value));
    data.append('file', file);
    return sendRequest(token, 'post', '/photos', { data, timeout: TRANSFER_TIMEOUT_MS });
  }

  return {
    login: (data) => sendRequest(null, 'post', '/auth/login', { data, timeout: TRANSFER_TIMEOUT_MS }),
    logout: (token) => sendRequest(token, 'post', '/auth/logout'),
    changePassword: (token, data) => sendRequest(token, 'post', '/auth/password', { data }),
    pullChanges: (token, since) =>
      sendRequest(token, 'get', '/sync/pull', { params: { since }, timeout: TRANSFER_TIMEOUT_MS }),
    uploadPhoto,
    uploadCheck: (token, data) => sendRequest(token, 'post', '/checks', { data }),
    uploadStop: (token, data) => sendRequest(token, 'post', '/stop-events', { data }),
    listChecks: (token, params) => sendRequest(token, 'get', '/checks', { params }),
    getCheck: (token, checkId) => sendRequest(token, 'get', `/checks/${checkId}`),
    getStop: (token, stopId) => sendRequest(token, 'get', `/stop-events/${stopId}`),
    updateStop: (token, stopId, data) => sendRequest(token, 'patch', `/stop-events/${stopId}`, { data }),
    getTeamReview: (token, params) => sendRequest(token, 'get', '/team-review', { params }),
    markAlertsRead: (token, ids) => sendRequest(token, 'post', '/alerts/read', { data: { ids } }),
    downloadPhoto: (token, remotePath) =>
      sendRequest(token, 'get', remotePath, { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS }),
    getPhotoSource: (token, remotePath) => ({
      uri: client.getUri({ url: remotePath }),
      headers: buildHeaders(token),
    }),
  };
}
