/** Rejection of `files.pickTextFile`. `code` is `file_too_large` or `file_unreadable`. */
export class FileError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'FileError';
    this.code = code;
  }
}

/** Throws a `file_too_large` FileError when `byteCount` exceeds `maxBytes`. */
export const assertFileSize = (byteCount, maxBytes) => {
  if (byteCount > maxBytes) {
    throw new FileError('file_too_large', `File size ${byteCount} exceeds maxBytes ${maxBytes}`);
  }
};
