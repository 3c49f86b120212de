import { parse } from 'yaml';
import { ContentError } from './ContentError.js';

/** Parses `text`, and reports a syntax error with `file` and the line. */
export function parseYaml(text, file) {
  try {
    return parse(text, { maxAliasCount: 10_000 });
  } catch (error) {
    // The remaining lines of the message are a source excerpt.
    throw new ContentError([{ file, message: error.message.split('\n')[0].replace(/:$/, '') }]);
  }
}
