import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {buildPlacesOverlay} from '@/basemap';

import {NativeMapView} from './NativeMapView';

const mockCamera = {jumpTo: jest.fn(), easeTo: jest.fn()};

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Camera: ({ref}) => {
    ref.current = mockCamera;
    return null;
  },
}));

const TARGET = {center: {lat: 61, lon: 26}, zoom: 18};

function renderMapView() {
  const props = {
    ref: createRef(),
    overlays: [buildPlacesOverlay({pins: [], color: 'red', scheme: 'light'})],
    initialCamera: {center: {lat: 60, lon: 25}, zoom: 15},
    accessibilityLabel: 'Map',
    onPress: jest.fn(),
    onCameraIdle: jest.fn(),
  };
  render(<NativeMapView {...props} mapStyle={{name: 'light'}} />);
  return {
    ...props,
    mapView: props.ref.current,
    setStyle: mapStyle =>
      screen.rerender(<NativeMapView {...props} mapStyle={mapStyle} />),
  };
}

function finishLoadingStyle() {
  fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');
}

function getSourceIds() {
  return screen.root.findAllByType('GeoJSONSource').map(({props}) => props.id);
}

beforeEach(() => jest.clearAllMocks());

test('holds a camera command until the style has loaded', () => {
  const {mapView} = renderMapView();

  mapView.moveCamera(TARGET, 250);
  finishLoadingStyle();

  expect(mockCamera.easeTo).not.toHaveBeenCalled();
  expect(mockCamera.jumpTo.mock.calls).toEqual([
    [{center: [26, 61], zoom: 18}],
  ]);
});

test('keeps the camera when a second style loads', () => {
  renderMapView();
  finishLoadingStyle();
  mockCamera.jumpTo.mockClear();

  finishLoadingStyle();

  expect(mockCamera.jumpTo).not.toHaveBeenCalled();
});

test('wraps the longitude of a press beyond the antimeridian', () => {
  const {onPress} = renderMapView();

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: {lngLat: [181, -16]},
  });

  expect(onPress).toHaveBeenCalledWith({position: {lat: -16, lon: -179}});
});

test('ignores the camera that the map reports before its style has loaded', () => {
  const {onCameraIdle} = renderMapView();

  fireEvent(screen.getByLabelText('Map'), 'regionDidChange', {
    nativeEvent: {center: [0, 0], zoom: 1},
  });
  finishLoadingStyle();

  expect(onCameraIdle.mock.calls).toEqual([
    [{center: {lat: 60, lon: 25}, zoom: 15}],
  ]);
});

test('removes the overlays while a new style loads', () => {
  const {setStyle} = renderMapView();
  finishLoadingStyle();

  setStyle({name: 'dark'});

  expect(getSourceIds()).toEqual([]);
});

test('restores the overlays once a new style has loaded', () => {
  const {setStyle} = renderMapView();
  finishLoadingStyle();

  setStyle({name: 'dark'});
  finishLoadingStyle();

  expect(getSourceIds()).toEqual(['places']);
});

test('keeps the overlays when the style is replaced by an equal one', () => {
  const {setStyle} = renderMapView();
  finishLoadingStyle();

  setStyle({name: 'light'});

  expect(getSourceIds()).toEqual(['places']);
});
