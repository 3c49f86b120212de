// Runs in a child process: the server's modules use import.meta, which Jest cannot load.
import { readCatalogue } from '../../../server/src/content/readCatalogue.js';

console.log(JSON.stringify(await readCatalogue()));
