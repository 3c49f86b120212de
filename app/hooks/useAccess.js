import { useMemo } from 'react';

import { getAccess } from '../domain/access.js';
import { useContract } from './useContract.js';
import { useDays } from './useDays.js';

/** Returns what the contract, tier and role allow today. */
export const useAccess = () => {
  const contract = useContract();
  const { today } = useDays();
  return useMemo(() => getAccess(contract, today), [contract, today]);
};
