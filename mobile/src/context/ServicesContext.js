import { createContext, useContext } from 'react';

/** The app's services, merged with the user's while someone is signed in. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
