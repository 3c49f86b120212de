const BYTES_PER_WORD = 4;
const PADDING = ' '.repeat(BYTES_PER_WORD - 1);

const addWord = (checksum, word) => ((checksum << 5) | (checksum >>> 27)) ^ word;

/**
 * Rotates and XORs the 32-bit words of `text`, so a change within one word always changes the result.
 * The whole cache is verified at launch, where a byte-wise CRC would cost several times as much.
 */
const getChecksum = (text) => {
  const bytes = new TextEncoder().encode(text + PADDING);
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  return new Int32Array(bytes.buffer, 0, wordCount).reduce(addWord, wordCount);
};

/** Prefixes a JSON text with its checksum: a record with one wrong digit would still parse. */
export const addChecksum = (json) => `${getChecksum(json)}:${json}`;

/** Parses a result of `addChecksum`. Returns null if `text` is null or damaged. */
export const parseWithChecksum = (text) => {
  if (text === null) return null;
  const separatorIndex = text.indexOf(':');
  const json = text.slice(separatorIndex + 1);
  return text.slice(0, separatorIndex) === String(getChecksum(json)) ? JSON.parse(json) : null;
};
