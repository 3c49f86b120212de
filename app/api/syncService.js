/** @param {import('./httpClient.js').ApiClient} apiClient */
export const createSyncService = (apiClient) => ({
  /**
   * @param {{ since?: string, scope_key?: string } | { page_token: string }} params
   * @param {AbortSignal} signal
   * @returns {Promise<import('./schema.d.ts').components['schemas']['SyncPage']>}
   */
  getPage: (params, signal) =>
    apiClient.request({ url: '/sync', params, signal, expectedField: 'scope_key' }),
});
