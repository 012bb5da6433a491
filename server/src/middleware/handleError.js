import {
  ApiError,
  InternalError,
  MalformedRequestError,
  TooLargeError,
  UnavailableError,
} from '../errors.js';

// Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57 (operator intervention).
const UNAVAILABLE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|53|57)/;
// pg gives its own connection errors no code.
const UNAVAILABLE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new TooLargeError();
  if (error.status >= 400 && error.status < 500) return new MalformedRequestError();
  if (UNAVAILABLE_CODE.test(error.code) || UNAVAILABLE_MESSAGE.test(error.message))
    return new UnavailableError();
  return new InternalError();
}

export function handleError(error, request, response, _next) {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) response.destroy();
  else response.status(status).json({ code, message, details });
}
