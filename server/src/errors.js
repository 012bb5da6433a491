/** An error that is sent to the client as `{ code, message, details? }`. */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

function defineError(status, code, defaultMessage) {
  return class extends ApiError {
    constructor(message = defaultMessage, details = undefined) {
      super(status, code, message, details);
    }
  };
}

export const MalformedRequestError = defineError(400, 'malformedRequest', 'The request could not be read.');
export const InvalidCredentialsError = defineError(401, 'invalidCredentials', 'Email or password incorrect.');
export const UnauthenticatedError = defineError(401, 'unauthenticated', 'Sign in to continue.');
export const ForbiddenError = defineError(403, 'forbidden', 'Not available for your sites.');
export const NotFoundError = defineError(404, 'notFound', 'Not found.');
export const ConflictError = defineError(409, 'conflict', 'This id belongs to another record.');
export const TooLargeError = defineError(413, 'tooLarge', 'The upload is over the limit of 5 MB.');
export const UnsupportedMediaError = defineError(415, 'unsupportedMedia', 'A photo must be a JPEG file.');
/** `details` is a list of `{ path, message }`. */
export const ValidationError = defineError(422, 'invalid', 'The request is not valid.');
export const InternalError = defineError(500, 'internal', 'Something went wrong on the server.');
export const UnavailableError = defineError(
  503,
  'unavailable',
  'The server is unavailable. Try again shortly.',
);

export class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    super(429, 'tooManyAttempts', message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
