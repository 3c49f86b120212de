/** @param {import('./httpClient.js').ApiClient} apiClient */
export const createAccountService = (apiClient) => ({
  /** @param {{ password: string }} passwordChange */
  setPassword: (passwordChange) =>
    apiClient.request({ method: 'put', url: '/me/password', data: passwordChange }),
  deleteAccount: () => apiClient.request({ method: 'post', url: '/account/delete' }),
});
