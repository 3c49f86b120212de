import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

/** The stores, session and sync engine, which live outside React. */
export const useRuntime = () => use(RuntimeContext);
