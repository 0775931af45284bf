import {getSquareAt} from '@/square';
import {getPositionAt} from '@test/support/walkGraphs';

import {chooseRouteStart} from '.';

const OUTSIDE_PACK = getPositionAt(5000, 0);
const OPTIONS = {
  destination: getPositionAt(0, 0),
  packBbox: [24.93, 60.16, 24.95, 60.18],
  devicePosition: null,
  previousCenter: getPositionAt(21, 0),
};

test('starts at the square of a device inside the pack', () => {
  const devicePosition = getPositionAt(0, 300);

  expect(chooseRouteStart({...OPTIONS, devicePosition})).toEqual(
    getSquareAt(devicePosition),
  );
});

test.each([
  ['unknown', null],
  ['outside the pack', OUTSIDE_PACK],
])(
  'starts at the previous map center when the device position is %s',
  (_, devicePosition) => {
    expect(chooseRouteStart({...OPTIONS, devicePosition})).toEqual(
      getSquareAt(OPTIONS.previousCenter),
    );
  },
);

test.each([
  ['outside the pack', OUTSIDE_PACK],
  ['within 20 m of the destination', getPositionAt(19, 0)],
])('has no start when the previous map center is %s', (_, previousCenter) => {
  expect(chooseRouteStart({...OPTIONS, previousCenter})).toBeNull();
});
