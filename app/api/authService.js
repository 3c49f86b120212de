/**
 * Sign-in and sign-out. Each way of signing in resolves with the session token.
 *
 * @param {import('./httpClient.js').ApiClient} apiClient
 */
export const createAuthService = (apiClient) => {
  const requestToken = async (url, data) =>
    (await apiClient.request({ method: 'post', url, data, expectedField: 'token' })).token;

  return {
    /** @param {{ email: string, password: string }} credentials */
    signInWithPassword: (credentials) => requestToken('/auth/password', credentials),
    /** @param {{ email: string }} recipient */
    requestMagicLink: (recipient) =>
      apiClient.request({ method: 'post', url: '/auth/magic', data: recipient }),
    /** @param {{ code: string }} magicCode */
    verifyMagicCode: (magicCode) => requestToken('/auth/magic/verify', magicCode),
    /** @param {{ code: string, email: string, password: string, language?: string, time_zone?: string }} acceptance */
    acceptInvite: (acceptance) => requestToken('/invites/accept', acceptance),
    revokeSession: () => apiClient.request({ method: 'post', url: '/auth/sign-out' }),
  };
};
