import { readFileSync } from 'node:fs';

/** Reads a data file of an installed package, as a Buffer. */
export const readPackageFile = (path) => readFileSync(new URL(`../node_modules/${path}`, import.meta.url));

/** Reads and parses a JSON file of an installed package. */
export const readPackageJson = (path) => JSON.parse(readPackageFile(path));
