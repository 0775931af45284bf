import {useQuery} from '@tanstack/react-query';

import {fetchReverseResult} from '@/api/geodata';
import {getSquareCenter} from '@/square';
import type {Square} from '@/types/geo';

import {useSession} from './useSession';

/** Sends `square` to the server, so call it only for one that the user chose. */
export function useReverseLookup(square: Square, isEnabled = true) {
  const {client} = useSession();
  return useQuery({
    queryKey: ['reverse', square.row, square.column],
    queryFn: ({signal}) =>
      fetchReverseResult(client, getSquareCenter(square), signal),
    staleTime: Infinity,
    enabled: isEnabled,
  });
}
