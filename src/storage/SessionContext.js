import { createContext, use } from 'react';

export const SessionContext = createContext(null);

/** @returns {import('./openSession').Session} The signed-in user's session; null if signed out. */
export function useSession() {
  return use(SessionContext);
}
