import { parseRow } from '../sync/storageRows.js';

export const TOKEN_KEY = 'session_token';
const CONTRACT_KEY = 'contract/v1';

/**
 * Keeps the token in the secure store, and the last contract beside the cache for offline starts.
 *
 * @param {{ storage: object, secureStore: object }} options
 */
export const createSessionStorage = ({ storage, secureStore }) => {
  let storedContract = null;

  const removeContract = async () => {
    storedContract = null;
    await storage.removeItem(CONTRACT_KEY);
  };

  return {
    readToken: () => secureStore.getItem(TOKEN_KEY),
    /** The contract goes first, so that the new token is never paired with another user's. */
    writeToken: async (token) => {
      await removeContract();
      await secureStore.setItem(TOKEN_KEY, token);
    },
    removeToken: () => secureStore.deleteItem(TOKEN_KEY),

    /** Resolves with null if the contract is missing or damaged. */
    readContract: async () => {
      const contract = parseRow(await storage.getItem(CONTRACT_KEY));
      storedContract = contract?.user_id ? contract : null;
      return storedContract;
    },
    /** Writes nothing if this object is already stored. */
    writeContract: async (contract) => {
      if (contract === storedContract) return;
      await storage.setItem(CONTRACT_KEY, JSON.stringify(contract));
      storedContract = contract;
    },
    removeContract,
  };
};
