import { fileURLToPath } from 'node:url';

/** Returns the path of a data file in an installed package, whether or not the package exports it. */
export const getPackagePath = (relativePath) =>
  fileURLToPath(new URL(`../node_modules/${relativePath}`, import.meta.url));
