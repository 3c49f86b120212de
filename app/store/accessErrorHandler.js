const CHANGED_ACCESS_CODES = ['contract_locked', 'contract_read_only', 'tier_required', 'role_required'];

/**
 * Creates the listener for API errors that mean a change of access. A 401 ends the session. A 403 fetches
 * the contract, which then moves the screens to Contract or to a locked view.
 *
 * @param {ReturnType<typeof import('./session.js').createSession>} session
 * @returns {(error: import('../api/ApiError.js').ApiError) => Promise<void>}
 */
export const createAccessErrorHandler = (session) => {
  let isRefreshing = false;

  return async ({ code }) => {
    if (code === 'unauthenticated') await session.end('session_expired');
    if (!CHANGED_ACCESS_CODES.includes(code) || isRefreshing) return;
    isRefreshing = true;
    // If the contract cannot be fetched now, the next sync fetches it.
    await session.refreshContract().catch(() => {});
    isRefreshing = false;
  };
};
