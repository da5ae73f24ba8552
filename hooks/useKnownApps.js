import { useQuery } from '@tanstack/react-query';
import { tracker } from '../services/sharedTracker.js';

/** The apps that can be excluded. Listing them is slow, so they are read once per visit. */
export function useKnownApps() {
  return useQuery({
    queryKey: ['known-apps'],
    queryFn: () => tracker.knownApps(),
    staleTime: 'static',
    gcTime: 0,
  });
}
