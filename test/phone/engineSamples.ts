// Each sample runs unchanged on Node and on Hermes, and returns JSON.
import {strToU8, zipSync} from 'fflate';
import range from 'lodash/range';

import {buildWebLink, parseLink} from '@/links';
import {unpackArchive} from '@/packs/unpackArchive';
import {EXPORT_FORMATS, exportPlaces, parsePlaceFile} from '@/placeFiles';
import {buildWalkGraph, findRoute} from '@/routing';
import {toTimestamp} from '@/screens/shared/curator/wallClock';
import {normalizeText, resolveLocationQuery} from '@/search';
import {
  decodeSquareCode,
  encodeSquareCode,
  getSquareAt,
  getSquareCenter,
} from '@/square';

import {buildWalkGraphData, getPositionAt} from '../support/walkGraphs';

const SERVER_URL = 'https://squarely.test';
const NAME = 'Café “Ærø” & 東京 🎪';
const MAP_CENTER = {lat: 60.17495, lon: 24.94612};
const SQUARE = getSquareAt(MAP_CENTER);
const SQUARE_CODE = encodeSquareCode(SQUARE);

function encodeSquares() {
  return range(-84, 84, 0.05).map(lat => {
    const code = encodeSquareCode(getSquareAt({lat, lon: lat * 2.1}));
    return [code, decodeSquareCode(code)];
  });
}

function resolveQueries() {
  return [
    SQUARE_CODE.toUpperCase(),
    `Meet at ${SQUARE_CODE}!`,
    'ｒｉｖｅｒ · lanturn · twenty seven',
    '60°10\'29.8"N 24°56\'46.0"E',
    '-33,8568; 151,2153',
    'https://www.google.com/maps/place/Caf%C3%A9/@60.17,24.94,17z/data=!3d60.171!4d24.941',
    'https://osm.org/go/0xPLoDxhV',
  ].map(text => resolveLocationQuery(text, MAP_CENTER));
}

function normalizeNames() {
  return [NAME, 'Straße', 'İstanbul', 'ΟΔΟΣ', 'Łódź'].map(normalizeText);
}

function roundTripLink() {
  const url = buildWebLink(SERVER_URL, {
    kind: 'square',
    squareCode: SQUARE_CODE,
    name: NAME,
  });
  return [url, parseLink(url, SERVER_URL)];
}

function roundTripPlaceFiles() {
  const place = {
    ...getSquareCenter(SQUARE),
    squareCode: SQUARE_CODE,
    name: NAME,
    note: '<b>Open&nbsp;late</b>,\n"ring twice"',
  };
  return EXPORT_FORMATS.map(format => {
    const {fileName, bytes} = exportPlaces(format, NAME, [place]);
    return {
      fileName,
      bytes: Array.from(bytes),
      parsed: parsePlaceFile('places.zip', zipSync({[fileName]: bytes})),
    };
  });
}

function findWalkingRoute() {
  const data = buildWalkGraphData('0,0 100,0 100,100', '0,0 0,150 100,100');
  return findRoute(
    buildWalkGraph(data),
    getPositionAt(10, -5),
    getPositionAt(105, 90),
  );
}

async function unpackPack() {
  const archive = zipSync({'manifest.json': strToU8(NAME.repeat(100))});
  const writes: [path: string, bytes: number[]][] = [];
  await unpackArchive({
    fileSystem: {
      makeDirectory: async () => {},
      readBytes: async (_path, offset, length) =>
        archive.slice(offset, offset + length),
      appendBytes: async (path, bytes) => {
        writes.push([path, Array.from(bytes)]);
      },
    },
    archivePath: 'pack.zip',
    archiveBytes: archive.length,
    outputDirectory: 'pack',
    signal: {aborted: false},
    onProgress: () => {},
  });
  return writes;
}

function convertWallClocks() {
  return ['Europe/Helsinki', 'Asia/Kathmandu', 'Australia/Lord_Howe'].map(
    timeZone => toTimestamp({date: '2027-10-31', time: '03:30'}, timeZone),
  );
}

export const SAMPLES = {
  encodeSquares,
  resolveQueries,
  normalizeNames,
  roundTripLink,
  roundTripPlaceFiles,
  findWalkingRoute,
  unpackPack,
  convertWallClocks,
};

/** The engines' trigonometric functions can differ in the last bit. */
function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toPrecision(10)) : value;
}

export default async function runSamples(): Promise<Record<string, unknown>> {
  const results: Record<string, unknown> = {};
  for (const [name, runSample] of Object.entries(SAMPLES)) {
    results[name] = await runSample();
  }
  return JSON.parse(JSON.stringify(results, roundNumber));
}
