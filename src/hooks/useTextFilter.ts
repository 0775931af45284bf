import {useMemo} from 'react';

import {createTextIndex, searchTextIndex} from '@/search';

/**
 * The items that match `query`, best first, or all of them while it is blank.
 * The index is rebuilt whenever `items` or `getFields` changes identity.
 */
export function useTextFilter<Item>(
  items: Item[],
  getFields: (item: Item) => string[],
  query: string,
): Item[] {
  const hasQuery = query.trim() !== '';
  const index = useMemo(
    () => (hasQuery ? createTextIndex(items, getFields) : null),
    [items, getFields, hasQuery],
  );

  return useMemo(
    () => (index ? searchTextIndex(index, query, Infinity) : items),
    [index, items, query],
  );
}
