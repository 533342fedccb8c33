import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** @returns {object} the device adapters that the entry point passed to App (see docs/architecture.md) */
export function useServices() {
  return use(ServicesContext);
}
