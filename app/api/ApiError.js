/** Codes of a request that got no valid answer from the API. */
const NETWORK_ERROR_CODES = ['network', 'timeout'];

/**
 * A failed API request. It holds no URL, header or body, so it is safe to log.
 */
export class ApiError extends Error {
  /**
   * @param {{ code: string, status?: number | null, field?: string | null }} details
   *   `status` is null when the API did not answer.
   */
  constructor({ code, status = null, field = null }) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.isNetworkError = NETWORK_ERROR_CODES.includes(code);
  }
}
