import { keepPreviousData, useQuery } from '@tanstack/react-query';

export const FIGURES = ['figures'];

/** A query on recorded data. It is read again whenever that data or a setting changes. */
export function useFigures(key, queryFn, options) {
  return useQuery({
    queryKey: [...FIGURES, ...key],
    queryFn,
    placeholderData: keepPreviousData,
    ...options,
  });
}
