import {
  ApiError,
  InternalError,
  MalformedRequestError,
  TooLargeError,
  UnavailableError,
} from '../errors.js';

const SOCKET_ERROR_CODE = /^(ECONN|ENET|EHOST|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// Connection failure, read-only standby, refused login, missing database, exhausted resources,
// database closed to connections, and operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|25006|28|3D000|53|55000|57)/;
// pg gives its own connection errors no code.
const UNAVAILABLE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function isDatabaseUnavailable({ syscall, code, message }) {
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODE.test(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    UNAVAILABLE_MESSAGE.test(message)
  );
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new TooLargeError();
  if (error.status >= 400 && error.status < 500) return new MalformedRequestError();
  return isDatabaseUnavailable(error) ? new UnavailableError() : new InternalError();
}

export function handleError(error, request, response, _next) {
  const { status, code, message, details, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (retryAfterSeconds) response.set('Retry-After', retryAfterSeconds);
  response.status(status).json({ code, message, details });
}
