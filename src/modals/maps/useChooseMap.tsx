import {useCallback} from 'react';

import type {PlaceMap} from '@/api/types';

import {MapChooser, type MapChooserOptions} from './MapChooser';
import {useShowSheet} from '../useShowSheet';

/**
 * Returns a function that asks for one of the user's maps, or a new one. It
 * resolves to undefined when the sheet is dismissed.
 */
export function useChooseMap(): (
  options: MapChooserOptions,
) => Promise<PlaceMap | undefined> {
  const showSheet = useShowSheet();
  return useCallback(
    options =>
      showSheet<PlaceMap>(options.title, close => (
        <MapChooser {...options} onChoose={close} />
      )),
    [showSheet],
  );
}
