/** A route file that cannot be used. The screen translates `code`. */
export class RouteError extends Error {
  /**
   * @param {'not_gpx' | 'incomplete_file' | 'invalid_point' | 'no_route' | 'route_too_long'} code
   * @param {{ lineNumber?: number }} [details]
   */
  constructor(code, details = {}) {
    super(`Route file rejected: code=${code}`);
    this.name = 'RouteError';
    this.code = code;
    this.details = details;
  }
}
