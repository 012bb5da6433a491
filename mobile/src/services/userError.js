/** An error whose message is written for the user. Screens show other errors as a generic sentence. */
export class UserError extends Error {}

export const SAVE_FAILED_MESSAGE = 'This phone could not save. Free up some storage, then try again.';

export function describeError(error, fallbackMessage = SAVE_FAILED_MESSAGE) {
  return error instanceof UserError ? error.message : fallbackMessage;
}
