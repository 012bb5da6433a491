import compression from 'compression';

// These replies only echo an upload that itself came uncompressed.
const UPLOAD_PATHS = new Set(['/checks', '/stop-events', '/photos']);

const compress = compression();

export function compressReplies(request, response, next) {
  if (request.method === 'POST' && UPLOAD_PATHS.has(request.path)) next();
  else compress(request, response, next);
}
