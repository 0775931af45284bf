import {buildSelectionOverlay} from '@/basemap';
import {encodeSquareCode, getSquareAt} from '@/square';
import type {Square} from '@/types/geo';

import {loadMap} from '../loadMap';
import {fillLookupForm, setUpLookupForm} from '../lookupForm';

export function setUpHomePage(): void {
  let selectedSquare: Square | null = null;

  const mapLoad = loadMap({
    getOverlays: scheme => [buildSelectionOverlay(selectedSquare, scheme)],
    async onPress({position}) {
      const map = await mapLoad;
      selectedSquare = getSquareAt(position);
      map?.redraw();
      await map?.showSquare(selectedSquare);
      fillLookupForm(encodeSquareCode(selectedSquare));
    },
  });
  setUpLookupForm(mapLoad);
}
