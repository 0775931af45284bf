import {strToU8, zipSync} from 'fflate';
import mapValues from 'lodash/mapValues';

import {getParseError, parseText} from '@test/support/placeFiles';

import {parsePlaceFile, readPickedFile} from './parsePlaceFile';

const KML =
  '<kml><Placemark><name>Gate</name><Point><coordinates>24.9,60.1</coordinates></Point></Placemark></kml>';
const CSV = 'name,lat,lon\nCafé,60.2,24.8';

function createZip(entries: Record<string, string>): Uint8Array {
  return zipSync(mapValues(entries, text => strToU8(text)));
}

test('recognizes the format of a renamed file', () => {
  expect(parseText('download.bin', KML).places).toMatchObject([{name: 'Gate'}]);
});

test.each([
  ['a.gpx', 'emptyFile', ' \n'],
  ['a.csv', 'noPlaces', 'name,lat,lon\n'],
  ['a.json', 'invalidJson', '{"features": ['],
  ['a.json', 'unsupportedFormat', '{"timelineObjects": []}'],
  ['a.kml', 'unsupportedFormat', '<!DOCTYPE html><html><br></html>'],
  ['a.tcx', 'unsupportedFormat', '<?xml version="1.0"?><Activities/>'],
  ['a.jpg', 'unsupportedFormat', Uint8Array.of(0xff, 0xd8, 0xff)],
  ['latin1.csv', 'invalidEncoding', Buffer.from(CSV, 'latin1')],
  ['utf16.csv', 'invalidEncoding', Buffer.from('name,lat,lon', 'utf16le')],
  [
    'a.xlsx',
    'spreadsheetFormat',
    createZip({'xl/workbook.xml': '<workbook/>'}),
  ],
  ['a.kmz', 'invalidArchive', createZip({'doc.kml': KML}).slice(0, 60)],
  ['a.kmz', 'invalidXml', createZip({'doc.kml': '<kml>'})],
  ['a.zip', 'noPlaces', createZip({'photo.jpg': ''})],
])('refuses %s with %s', (fileName, code, content) => {
  expect(getParseError(fileName, content)).toMatchObject({code});
});

describe('an archive', () => {
  test('gives the places of all its files', () => {
    const bytes = createZip({
      'doc.kml': KML,
      'Saved/list.csv': CSV,
      '__MACOSX/._doc.kml': '\0',
      'icon.png': '',
    });

    expect(parsePlaceFile('a.zip', bytes)).toMatchObject({
      places: [{name: 'Gate'}, {name: 'Café'}],
      skippedFileNames: [],
    });
  });

  test('names the files that could not be read', () => {
    const bytes = createZip({'doc.kml': KML, 'Maps/settings.json': '{}'});

    expect(parsePlaceFile('a.zip', bytes).skippedFileNames).toEqual([
      'settings.json',
    ]);
  });
});

describe('the 10 MB limit', () => {
  test('allows a file of exactly that size', () => {
    expect(parseText('a.kml', KML.padEnd(10_000_000)).places).toHaveLength(1);
  });

  test('refuses a larger file', () => {
    expect(getParseError('a.kml', KML.padEnd(10_000_001))).toMatchObject({
      code: 'fileTooLarge',
    });
  });

  test('refuses a picked file without reading it', async () => {
    const file = {
      fileName: 'a.gpx',
      sizeBytes: 10_000_001,
      readBytes: jest.fn(),
    };

    await expect(readPickedFile(file)).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses an archive by its total unzipped size, without inflating it', () => {
    const bytes = createZip({
      'a.kml': KML.padEnd(6_000_000),
      'b.kml': KML.padEnd(6_000_000),
    });
    // Inflating this corrupted entry would throw invalidArchive.
    bytes.fill(0xff, 35, 100);

    expect(getParseError('a.kmz', bytes)).toMatchObject({
      code: 'archiveTooLarge',
    });
  });

  test('refuses an archive that understates its unzipped size', () => {
    const bytes = Buffer.from(createZip({'a.csv': `${CSV}\n`.repeat(1000)}));
    const sizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(100, sizeOffset);

    expect(getParseError('a.zip', bytes)).toMatchObject({
      code: 'invalidArchive',
    });
  });
});
