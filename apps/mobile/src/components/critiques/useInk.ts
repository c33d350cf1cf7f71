import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadInk, type Ink } from './loadInk';

/** The drawing tools. A screen waits for them, so that no critique plays without its drawings. */
export function useInk(): UseQueryResult<Ink> {
  return useQuery({ queryKey: ['ink'], queryFn: loadInk, staleTime: 'static' });
}
