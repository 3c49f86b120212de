import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../context/RuntimeContext.jsx';

/** Returns the session's `status` and `signOutReason`, with the account actions. */
export const useSession = () => {
  const { sessionStore, account } = useRuntime();
  return useStore(
    sessionStore,
    useShallow(({ status, signOutReason }) => ({ status, signOutReason, ...account })),
  );
};
