import { UserError } from '../userError.js';

/** The request got no reply, or a reply that did not come from the Midrail server. */
export class ConnectionError extends UserError {
  constructor(message = 'The server could not be reached.') {
    super(message);
  }
}

export class UnexpectedReplyError extends ConnectionError {
  constructor() {
    super('The reply was not from Midrail. This Wi-Fi may need you to sign in.');
  }
}

export class HttpError extends UserError {
  constructor(status, message, { details, retryAfterMs } = {}) {
    super(message);
    this.status = status;
    this.details = details;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The keychain could not be read, so no request was made. */
export class TokenUnavailableError extends UserError {
  constructor(cause) {
    super('Waiting for this phone to be unlocked.', { cause });
  }
}
