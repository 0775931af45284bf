import {buildSelectionOverlay} from '@/basemap';
import {buildAppLink, decodeLinkText, formatCoordinates} from '@/links';
import {decodeSquareCode, getSquareCenter} from '@/square';

import {getElement} from '../dom';
import {loadMap} from '../loadMap';
import {fillLookupForm, setUpLookupForm} from '../lookupForm';
import {setMapsLink} from '../mapsLink';
import {getPlaceCamera} from '../placeCamera';
import {setUpHomePage} from './homePage';

const MAX_NAME_LENGTH = 80;

function readNameFromFragment(): string {
  const name = decodeLinkText(window.location.hash.slice(1)).trim();
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}

function showUnknownSquare(article: HTMLElement, squareCode: string): void {
  article.hidden = true;
  getElement('#app-link').hidden = true;
  getElement('#unknown-square').hidden = false;
  setUpHomePage();
  fillLookupForm(squareCode);
}

export function setUpSquarePage(article: HTMLElement): void {
  const {squareCode = ''} = article.dataset;
  const square = decodeSquareCode(squareCode);
  if (!square) {
    showUnknownSquare(article, squareCode);
    return;
  }

  const center = getSquareCenter(square);
  const name = readNameFromFragment();
  if (name) {
    getElement('#square-name').textContent = name;
  }
  getElement('#coordinates').textContent = formatCoordinates(center);
  getElement<HTMLAnchorElement>('#app-link').href = buildAppLink({
    kind: 'square',
    squareCode,
    name,
  });
  setMapsLink(article, center, name || squareCode);
  // A link to the same square under another name changes only the fragment.
  window.addEventListener('hashchange', () => window.location.reload());

  setUpLookupForm(
    loadMap({
      getInitialCamera: frame => getPlaceCamera(center, frame),
      getOverlays: scheme => [buildSelectionOverlay(square, scheme)],
    }),
  );
}
