/** Logs one line per request. It holds the route's template, because URLs carry addresses and codes. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const entry = {
        method: request.method,
        route: request.openapi?.openApiRoute,
        status: response.statusCode,
        error_code: response.locals.errorCode,
        duration_ms: Math.round(performance.now() - startTime),
      };
      logger.info(entry, 'request');
    });
    next();
  };
}
