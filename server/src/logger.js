import { pino } from 'pino';

// Allow-lists: headers hold tokens, and the other fields of a pg error can quote row values.
export const logSerializers = {
  req: (request) => ({ method: request.method, path: request.url.split('?')[0] }),
  res: (response) => ({ statusCode: response.statusCode }),
  err: (error) => ({ code: error.code, stack: error.stack }),
};

export function createLogger(level = 'info') {
  return pino({ level, serializers: logSerializers });
}
