/** The separators that spreadsheets and database exports write. */
export const DELIMITERS = [',', ';', '\t', '|'];

/** Converts "Effective date" or "temporary-ban" to snake case. */
export const toSnakeCase = (text) =>
  text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
