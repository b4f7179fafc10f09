import { useQuery } from '@tanstack/react-query';

/**
 * Returns as `data` a status that the user can change outside the app, such as a permission. It is
 * read on mount and on foreground, also offline, and is undefined until the first read resolves.
 */
export function useDeviceStatus(name, getStatus) {
  const { data, refetch } = useQuery({
    queryKey: ['deviceStatus', name],
    queryFn: () => getStatus(),
    networkMode: 'always',
    staleTime: 0,
  });
  return { data, refetch };
}
