import {
  buildPlacesOverlay,
  getBboxCamera,
  type MapColorName,
  type PlacePin,
} from '@/basemap';
import {getBboxOfPoints} from '@/geo';

import {getElement} from '../dom';
import {loadMap} from '../loadMap';
import {setUpLookupForm} from '../lookupForm';
import {setMapsLink} from '../mapsLink';
import {getPlaceCamera} from '../placeCamera';

interface ListedPlace extends PlacePin {
  element: HTMLElement;
}

function readMapColor(): MapColorName {
  return document.body.dataset.colour as MapColorName;
}

function readPlace(element: HTMLElement): ListedPlace {
  const {placeId = '', number, lat, lon} = element.dataset;
  return {
    element,
    id: placeId,
    name: getElement('[data-name]', element).textContent,
    number: Number(number),
    lat: Number(lat),
    lon: Number(lon),
  };
}

export function setUpPlacePage(article: HTMLElement): void {
  const place = readPlace(article);
  setMapsLink(article, place, place.name);
  setUpLookupForm(
    loadMap({
      getInitialCamera: frame => getPlaceCamera(place, frame),
      getOverlays: scheme => [
        buildPlacesOverlay({
          pins: [place],
          color: readMapColor(),
          scheme,
          selectedId: place.id,
        }),
      ],
    }),
  );
}

export function setUpGuidePage(list: HTMLElement): void {
  const places = [...list.querySelectorAll<HTMLElement>('[data-place-id]')].map(
    readPlace,
  );
  let selectedPlace: ListedPlace | undefined;

  const mapLoad = loadMap({
    // The server renders this page only for a guide that has places.
    getInitialCamera: frame =>
      getBboxCamera(getBboxOfPoints(places)!, frame, {margin: 28}),
    getOverlays: scheme => [
      buildPlacesOverlay({
        pins: places,
        color: readMapColor(),
        scheme,
        selectedId: selectedPlace?.id,
      }),
    ],
    onPress({feature}) {
      const place = places.find(({id}) => id === feature?.properties?.id);
      void selectPlace(place);
      place?.element.scrollIntoView({block: 'start'});
    },
  });

  async function selectPlace(place: ListedPlace | undefined): Promise<void> {
    selectedPlace?.element.removeAttribute('aria-current');
    place?.element.setAttribute('aria-current', 'true');
    selectedPlace = place;
    (await mapLoad)?.redraw();
  }

  for (const place of places) {
    setMapsLink(place.element, place, place.name);
    // The first click shows the place on the map. A second one follows the link to its page.
    getElement('[data-name]', place.element).addEventListener(
      'click',
      async event => {
        if (place !== selectedPlace && !event.metaKey && !event.ctrlKey) {
          event.preventDefault();
          await selectPlace(place);
          (await mapLoad)?.showPlace(place);
        }
      },
    );
  }
  setUpLookupForm(mapLoad);
}
