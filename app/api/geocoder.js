/**
 * @typedef {import('./schema.d.ts').components['schemas']['GeocodeResult']} GeocodeResult
 * @typedef {object} Geocoder
 * @property {(query: string, options?: { signal?: AbortSignal }) => Promise<GeocodeResult[]>} search
 *   Best result first. An aborted search rejects like a network failure.
 */

/**
 * @param {import('./httpClient.js').ApiClient} apiClient
 * @returns {Geocoder}
 */
export const createGeocoder = (apiClient) => ({
  search: async (query, { signal } = {}) => {
    const { results } = await apiClient.request({
      url: '/geocode',
      params: { q: query },
      signal,
      expectedField: 'results',
    });
    return results;
  },
});
