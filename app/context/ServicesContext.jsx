import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The services that the entry point injected. `index.js` lists them. */
export const useServices = () => use(ServicesContext);
