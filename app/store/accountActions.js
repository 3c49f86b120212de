import { createAccountService } from '../api/accountService.js';
import { createAuthService } from '../api/authService.js';

/**
 * What a user can do with their account. Each action rejects with an ApiError, or with a storage
 * error.
 *
 * @param {{ apiClient: import('../api/httpClient.js').ApiClient, requestSync: () => void,
 *   session: ReturnType<typeof import('./session.js').createSession> }} options
 */
export const createAccountActions = ({ apiClient, session, requestSync }) => {
  const authService = createAuthService(apiClient);
  const accountService = createAccountService(apiClient);

  const createSignInAction = (requestToken) => async (input) => {
    const token = await requestToken(input);
    // A one-time code is spent by now: if the contract does not arrive, a sync finishes signing in.
    await session.begin(token).finally(requestSync);
  };

  return {
    signInWithPassword: createSignInAction(authService.signInWithPassword),
    verifyMagicCode: createSignInAction(authService.verifyMagicCode),
    acceptInvite: createSignInAction(authService.acceptInvite),
    requestMagicLink: authService.requestMagicLink,

    setPassword: async (passwordChange) => {
      await accountService.setPassword(passwordChange);
      requestSync();
    },

    refreshContract: async () => {
      const contract = await session.refreshContract();
      requestSync();
      return contract;
    },

    /** Works offline, and discards unsent edits. */
    signOut: async () => {
      // If the token cannot be removed, the next launch would sign in again: fail visibly.
      await session.removeStoredToken();
      // Not awaited: offline, the token is left to expire on the server.
      authService.revokeSession().catch(() => {});
      await session.end('signed_out');
    },

    deleteAccount: async () => {
      await accountService.deleteAccount();
      await session.end('account_deleted');
    },
  };
};
