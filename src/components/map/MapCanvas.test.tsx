import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, Profiler} from 'react';
import {Linking} from 'react-native';

import {buildPlacesOverlay, createPackSource} from '@/basemap';
import {offsetPosition} from '@/geo';
import {ServicesContext} from '@/hooks/useServices';
import {getSquareAt, getSquareCenter} from '@/square';
import {FakeMapView, fakeMap} from '@test/fakes/FakeMapView';

import {MapCanvas} from './MapCanvas';

const HELSINKI = {lat: 60.1738, lon: 24.9455};
const SQUARE = getSquareAt(HELSINKI);
const SERVICES = {MapView: FakeMapView};
const SOURCE = createPackSource(
  {
    minZoom: 0,
    maxZoom: 14,
    attribution: [{text: '© Example', url: 'https://example.test/copyright'}],
  },
  'file:///pack',
);
const PLACES = buildPlacesOverlay({
  pins: [
    {id: 'gate', name: 'Gate', ...HELSINKI},
    {id: 'well', name: 'Well', ...offsetPosition(HELSINKI, 3, 0)},
  ],
  color: 'blue',
  scheme: 'light',
  selectedId: 'well',
});

function renderMap(initialProps = {}) {
  const ref = createRef();
  const onRender = jest.fn();
  const createElement = props => (
    <ServicesContext.Provider value={SERVICES}>
      <Profiler id="screen" onRender={onRender}>
        <MapCanvas
          ref={ref}
          source={SOURCE}
          initialView={{center: HELSINKI, zoom: 15}}
          accessibilityLabel="Map"
          {...props}
        />
      </Profiler>
    </ServicesContext.Provider>
  );
  render(createElement(initialProps));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: {layout: {width: 400, height: 800}},
  });

  return {
    map: ref.current,
    onRender,
    setProps: props => screen.rerender(createElement(props)),
    getSquareY: () =>
      Math.round(ref.current.getPointAt(getSquareCenter(SQUARE)).y),
  };
}

test('reports a press on the ground', () => {
  const onPress = jest.fn();
  renderMap({onPress});

  fakeMap.pressGround({lat: 60.17, lon: 24.94});

  expect(onPress).toHaveBeenCalledWith({lat: 60.17, lon: 24.94});
});

test('reports a press on a pin as a feature press only', () => {
  const handlers = {onPress: jest.fn(), onFeaturePress: jest.fn()};
  renderMap({overlays: [PLACES], ...handlers});

  fakeMap.pressFeature('places', 'gate');

  expect(handlers.onFeaturePress).toHaveBeenCalledWith({
    overlayId: 'places',
    id: 'gate',
  });
  expect(handlers.onPress).not.toHaveBeenCalled();
});

test("reports a press in a child overlay under its parent's id", () => {
  const onFeaturePress = jest.fn();
  renderMap({overlays: [PLACES], onFeaturePress});

  fakeMap.pressFeature('selected-place', 'well');

  expect(onFeaturePress).toHaveBeenCalledWith({
    overlayId: 'places',
    id: 'well',
  });
});

test('zooms into a pressed cluster until neighboring squares separate', async () => {
  renderMap({overlays: [PLACES]});

  await fakeMap.pressCluster('places');

  expect(fakeMap.getCamera().zoom).toBe(19);
});

test('fits the initial bbox to the measured size', () => {
  const {map} = renderMap({initialView: {bbox: [24, 60, 25, 60]}});

  expect(map.getPointAt({lat: 60, lon: 24}).x).toBeCloseTo(48);
});

test('keeps a shown square clear of a sheet that is measured afterwards', () => {
  const {map, setProps, getSquareY} = renderMap();

  act(() => map.showSquare(SQUARE));
  setProps({padding: {bottom: 300}});

  expect(getSquareY()).toBe(250);
});

test('stays still when a sheet closes', () => {
  const {map, setProps, getSquareY} = renderMap({padding: {bottom: 300}});

  act(() => map.showSquare(SQUARE));
  setProps({padding: {}});

  expect(getSquareY()).toBe(250);
});

test('does not undo a pan when the padding changes', () => {
  const {map, setProps} = renderMap();
  act(() => map.showSquare(SQUARE));

  fakeMap.panTo({center: {lat: 61, lon: 25}, zoom: 12});
  setProps({padding: {bottom: 300}});

  expect(fakeMap.getCamera()).toEqual({center: {lat: 61, lon: 25}, zoom: 12});
});

test('reports the center of the area inside the padding', () => {
  const onCameraIdle = jest.fn();
  const {map} = renderMap({padding: {bottom: 300}, onCameraIdle});

  act(() => map.easeTo({center: {lat: 60.18, lon: 24.95}}));

  expect(onCameraIdle).toHaveBeenLastCalledWith({
    center: {lat: expect.closeTo(60.18, 8), lon: expect.closeTo(24.95, 8)},
    zoom: 15,
  });
});

test('draws the grid after zooming in', () => {
  renderMap();

  fakeMap.panTo({center: HELSINKI, zoom: 18});

  expect(fakeMap.getFeatures('grid').length).toBeGreaterThan(100);
});

test.each([15, 18])('panning at zoom %d renders nothing', zoom => {
  const {onRender} = renderMap({selectedSquare: SQUARE, overlays: [PLACES]});
  fakeMap.panTo({center: HELSINKI, zoom});
  onRender.mockClear();

  for (let eastM = 1; eastM <= 30; eastM++) {
    fakeMap.panTo({center: offsetPosition(HELSINKI, eastM, 0), zoom});
  }

  expect(onRender).not.toHaveBeenCalled();
});

test('removes the animated canvas with the last ping', () => {
  const {setProps} = renderMap({pings: [{id: 'ping', square: SQUARE}]});
  const canvas = screen.getByTestId('square-highlights', {
    includeHiddenElements: true,
  });

  setProps({pings: []});

  expect(canvas).not.toBeOnTheScreen();
});

test("opens the tile source's page from the attribution", () => {
  renderMap();

  fireEvent.press(screen.getByRole('link', {name: '© Example'}));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://example.test/copyright',
  );
});
