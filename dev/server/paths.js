import { fileURLToPath } from 'node:url';

/** Resolves `relativePath` against the repository root. */
export function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}
