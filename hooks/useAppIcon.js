import { useQuery } from '@tanstack/react-query';
import { tracker } from '../services/sharedTracker.js';

export function useAppIcon(packageName) {
  return useQuery({
    queryKey: ['icon', packageName],
    queryFn: () => tracker.appIcon(packageName),
    staleTime: 'static',
  }).data;
}
