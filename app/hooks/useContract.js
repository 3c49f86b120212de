import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext.jsx';

/** @returns {import('../api/contractService.js').Contract | null} Null unless signed in. */
export const useContract = () => useStore(useRuntime().sessionStore, (state) => state.contract);
