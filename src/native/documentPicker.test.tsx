import {readFile} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';

import {documentPicker} from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(async () => 'AP8='),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {allFiles: 'public.item'},
}));

test.each([
  ['file:///inbox/My%20places.gpx', 'file:///inbox/My places.gpx'],
  ['content://documents/raw%3A12', 'content://documents/raw%3A12'],
])('reads %s from %s', async (uri, expectedPath) => {
  pick.mockResolvedValue([{uri, name: 'My places.gpx', size: 2}]);
  const file = await documentPicker.pickFile();

  await file.readBytes();

  expect(readFile).toHaveBeenLastCalledWith(expectedPath, 'base64');
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile()).toBeNull();
});

test('rethrows any other picker error', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(documentPicker.pickFile()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
