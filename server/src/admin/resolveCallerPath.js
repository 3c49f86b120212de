import path from 'node:path';

/** Resolves a file argument against the caller's directory: npm runs scripts in `server/` and sets INIT_CWD. */
export function resolveCallerPath(filePath) {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}
