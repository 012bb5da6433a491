import { dropReply } from '../../../../dev/testing/testServer.js';

// Each fault is Express middleware.

export function dropRequest(_request, response) {
  response.destroy();
}

export function dropReplyAfterCommit(_request, response, next) {
  dropReply(response);
  next();
}

export function replyWithError(status, { message = 'Injected failure.', headers = {} } = {}) {
  return (_request, response) => response.status(status).set(headers).json({ code: 'injected', message });
}

/** Answers as a Wi-Fi login page or a proxy does. */
export function replyWithHtml(status) {
  return (_request, response) => response.status(status).send('<!doctype html><h1>Guest Wi-Fi</h1>');
}

export function replyWithJson(body) {
  return (_request, response) => response.json(body);
}
