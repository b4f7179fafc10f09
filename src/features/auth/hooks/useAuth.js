import { createContext, use } from 'react';

export const AuthContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/createAuthController').createAuthController>} */
export function useAuth() {
  return use(AuthContext);
}
