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
  const ref = createRef();
  const onPress = jest.fn();
  render(
    <NativeMapView
      ref={ref}
      overlays={[buildPlacesOverlay({pins: [], color: 'red', scheme: 'light'})]}
      initialCamera={{center: {lat: 60, lon: 25}, zoom: 15}}
      accessibilityLabel="Map"
      onPress={onPress}
    />,
  );
  return {mapView: ref.current, onPress};
}

beforeEach(() => jest.clearAllMocks());

test('holds a camera command until the style has loaded', () => {
  const {mapView} = renderMapView();

  mapView.moveCamera(TARGET, 250);
  fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');

  expect(mockCamera.easeTo).not.toHaveBeenCalled();
  expect(mockCamera.jumpTo.mock.calls).toEqual([
    [{center: [26, 61], zoom: 18}],
  ]);
});

test('keeps the camera when a second style loads', () => {
  renderMapView();
  fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');
  mockCamera.jumpTo.mockClear();

  fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');

  expect(mockCamera.jumpTo).not.toHaveBeenCalled();
});

test('wraps the longitude of a press beyond the antimeridian', () => {
  const {onPress} = renderMapView();

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: {lngLat: [181, -16]},
  });

  expect(onPress).toHaveBeenCalledWith({position: {lat: -16, lon: -179}});
});
