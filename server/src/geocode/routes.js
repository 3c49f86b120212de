import { Router } from 'express';
import { geocode } from './geocode.js';

/** Serves `GET /geocode`. The app mounts it behind authentication, validation and the rate limit. */
export function createGeocodeRouter({ pool }) {
  return Router().get('/geocode', async (request, response) => {
    response.json({ results: await geocode(pool, request.query.q) });
  });
}
