import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/ServicesContext';
import { QUERY_CLIENT_OPTIONS } from '@/storage/queryCache';
import { SessionContext } from '@/storage/SessionContext';
import { AuthContext } from '../hooks/useAuth';
import { createAuthController } from '../services/createAuthController';

const signedOutQueryClient = new QueryClient(QUERY_CLIENT_OPTIONS);

/** Provides the session. `children` mount again for each user, so no state passes between users. */
export function AuthProvider({ children }) {
  const services = useServices();
  const [controller] = useState(() => createAuthController(services));
  const { isRestored, session, restoreError } = useStore(controller.store);

  useEffect(() => controller.startController(), [controller]);

  if (restoreError) throw restoreError;
  if (!isRestored) return null;
  return (
    <AuthContext value={controller}>
      <SessionContext key={session?.uid} value={session}>
        <QueryClientProvider client={session?.cache.queryClient ?? signedOutQueryClient}>
          {children}
        </QueryClientProvider>
      </SessionContext>
    </AuthContext>
  );
}
