import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { removeQueues } from '../sync/queueStorage.js';
import { createSerialExecutor } from '../sync/serialExecutor.js';
import { createSessionStorage } from './sessionStorage.js';

/** @typedef {'session_expired' | 'account_switched' | 'signed_out' | 'account_deleted'} SignOutReason */

/** After any other end of a session, unsent edits wait for their owner's next sign-in. */
const REASONS_TO_DISCARD_EDITS = ['signed_out', 'account_deleted'];

const createSessionStore = () =>
  createStore(() => ({
    /** @type {'loading' | 'signed_out' | 'signed_in'} */
    status: 'loading',
    /** @type {import('../api/contractService.js').Contract | null} Set while signed in. */
    contract: null,
    /** @type {SignOutReason | null} */
    signOutReason: null,
  }));

/**
 * The life cycle of the token and the contract, and of the replica that goes with them.
 *
 * @param {{ services: object, reportError: (error: Error, context: object) => void,
 *   replicaManager: ReturnType<typeof import('./replicaManager.js').createReplicaManager> }} options
 */
export const createSession = ({ services, replicaManager, reportError }) => {
  const { apiClient, contractService, storage } = services;
  const store = createSessionStore();
  const sessionStorage = createSessionStorage(services);
  const runTransition = createSerialExecutor();
  const endListeners = new Set();
  let token = null;
  let isTokenRead = false;

  const setToken = (newToken) => {
    token = newToken;
    isTokenRead = true;
    apiClient.setToken(newToken);
  };

  const runOrReport = async (operation, task) => {
    try {
      return await task();
    } catch (error) {
      reportError(error, { operation });
      return null;
    }
  };

  /** Does nothing if the session that asked for `newContract` has ended in the meantime. */
  const applyContract = (newContract, requestToken) =>
    runTransition(async () => {
      if (requestToken !== token) return;
      const { contract: currentContract } = store.getState();
      const contract = shallow(newContract, currentContract) ? currentContract : newContract;
      await runOrReport('write_contract', () => sessionStorage.writeContract(contract));
      await replicaManager.openReplica(contract);
      if (contract !== currentContract)
        store.setState({ status: 'signed_in', contract, signOutReason: null });
    });

  /** Fetches the contract, and resolves with the one in force afterwards. */
  const refreshContract = async () => {
    const requestToken = token;
    if (requestToken) await applyContract(await contractService.getContract(), requestToken);
    return store.getState().contract;
  };

  /** Resumes the stored session. It needs a connection only if no contract is stored. */
  const restore = async () => {
    try {
      const storedToken = await sessionStorage.readToken();
      isTokenRead = true;
      if (!storedToken) return await runTransition(replicaManager.closeReplica);
      setToken(storedToken);
      const contract = await runOrReport('read_contract', sessionStorage.readContract);
      await (contract ? applyContract(contract, storedToken) : refreshContract());
    } finally {
      if (store.getState().status === 'loading') store.setState({ status: 'signed_out' });
    }
  };

  /** Starts a session with a token that the server has just issued. */
  const begin = async (newToken) => {
    // A link can sign in while another session is open, whose edits must not be sent with `newToken`.
    if (token) await end('account_switched');
    await runTransition(async () => {
      await sessionStorage.writeToken(newToken);
      setToken(newToken);
    });
    await refreshContract();
  };

  /**
   * Ends the session and removes its data. Every step is tried, whichever others fail.
   *
   * @param {SignOutReason} reason
   */
  const end = (reason) => {
    setToken(null);
    return runTransition(async () => {
      const userId = store.getState().contract?.user_id;
      store.setState({ status: 'signed_out', contract: null, signOutReason: reason });
      await replicaManager.closeReplica();
      await runOrReport('remove_token', sessionStorage.removeToken);
      await runOrReport('remove_contract', sessionStorage.removeContract);
      if (REASONS_TO_DISCARD_EDITS.includes(reason))
        await runOrReport('remove_queue', () => removeQueues(storage, userId));
      for (const listener of endListeners) await runOrReport('sign_out_listener', () => listener(reason));
    });
  };

  /**
   * @param {(reason: SignOutReason) => void | Promise<void>} listener
   * @returns {() => void} Removes the listener.
   */
  const addEndListener = (listener) => {
    endListeners.add(listener);
    return () => endListeners.delete(listener);
  };

  return {
    store,
    hasToken: () => token !== null,
    isTokenRead: () => isTokenRead,
    removeStoredToken: sessionStorage.removeToken,
    /** Resolves when no sign-in, sign-out or change of contract is in progress. */
    waitForTransitions: () => runTransition(async () => {}),
    restore,
    begin,
    refreshContract,
    end,
    addEndListener,
  };
};
