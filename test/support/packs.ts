import {strToU8, zipSync} from 'fflate';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';

import type {EventMap, Facility, FacilityCategory} from '@/api/events';
import {offsetPosition} from '@/geo';
import {type InstalledPack, type PackManifest, PackStore} from '@/packs';
import {getEventDirectory} from '@/packs/packFiles';
import type {WalkGraphData} from '@/routing';
import type {LatLon} from '@/types/geo';
import type {Services} from '@/types/services';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Meters from the in-memory server's default map center. */
export function getSitePosition(eastM: number, northM: number): LatLon {
  return offsetPosition({lat: 60.1738, lon: 24.9455}, eastM, northM);
}

function buildFacility(
  name: string,
  category: FacilityCategory,
  position: LatLon,
): Facility {
  return {id: `facility:${name}`, name, category, ...position};
}

export const FACILITIES = {
  northToilets: buildFacility(
    'North toilets',
    'toilet',
    getSitePosition(100, 170),
  ),
  westToilets: buildFacility(
    'West toilets',
    'toilet',
    getSitePosition(-120, 0),
  ),
  mainStage: buildFacility('Main stage', 'stage', getSitePosition(100, 0)),
  medicalTent: buildFacility(
    'Medical tent',
    'firstAid',
    getSitePosition(-40, 0),
  ),
};

/** One path: east from West toilets to Main stage, then north to North toilets. */
const WALK_GRAPH: WalkGraphData = {
  nodes: [
    FACILITIES.westToilets,
    FACILITIES.mainStage,
    FACILITIES.northToilets,
  ].map(({lat, lon}, id) => [id, lat, lon]),
  edges: [
    [0, 1, 220],
    [1, 2, 170],
  ],
};

const DRAWN_PATH = {
  id: 'path-1',
  points: [
    {lat: 60.173, lon: 24.944},
    {lat: 60.174, lon: 24.945},
  ],
};

export interface PackSeed extends Partial<Omit<EventMap, 'packSizeBytes'>> {
  facilities?: Facility[];
  formatVersion?: number;
  tileBytes?: number;
  /** Adds or replaces entries, by path. */
  extraFiles?: Record<string, string>;
}

export interface PackFixture {
  event: EventMap;
  manifest: PackManifest;
  files: Record<string, Uint8Array>;
  archive: Uint8Array;
}

export function buildPack({
  facilities = Object.values(FACILITIES),
  formatVersion = 1,
  tileBytes = 1000,
  extraFiles,
  ...eventFields
}: PackSeed = {}): PackFixture {
  const event: Omit<EventMap, 'packSizeBytes'> = {
    id: 'event-1',
    title: 'Midnight Garden',
    startsAt: new Date(Date.now() - DAY_MS).toISOString(),
    endsAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    timeZone: 'Europe/Helsinki',
    bbox: [24.94, 60.1715, 24.9515, 60.1775],
    version: 1,
    coverUrl: null,
    ...eventFields,
  };
  const manifest = {
    formatVersion,
    event: omit(event, 'coverUrl'),
    facilities,
    drawnPaths: [DRAWN_PATH],
    basemap: {minZoom: 10, maxZoom: 14, attribution: []},
  };
  const tiles = new Uint8Array(tileBytes).fill(event.version);
  const files = {
    'manifest.json': strToU8(JSON.stringify(manifest)),
    'walk-graph.json': strToU8(JSON.stringify(WALK_GRAPH)),
    'tiles.pmtiles': tiles,
    'glyphs/Inter-Medium/0-255.pbf': strToU8('glyphs'),
    ...mapValues(extraFiles, text => strToU8(text)),
  };
  const archive = zipSync({...files, 'tiles.pmtiles': [tiles, {level: 0}]});
  return {
    event: {...event, packSizeBytes: archive.length},
    manifest,
    files,
    archive,
  };
}

/** Puts a ready pack on the device. Call it before renderApp. */
export async function installPack(
  {storage, fileSystem}: Pick<Services, 'storage' | 'fileSystem'>,
  seed?: PackSeed,
): Promise<InstalledPack> {
  const {event, manifest, files} = buildPack(seed);
  const path = `${getEventDirectory(event.id)}/v${event.version}`;
  await fileSystem.makeDirectory(`${path}/glyphs/Inter-Medium`);
  for (const [entryPath, bytes] of Object.entries(files)) {
    await fileSystem.appendBytes(`${path}/${entryPath}`, bytes);
  }
  const sizeBytes = sumBy(Object.values(files), bytes => bytes.length);
  const installed = {manifest, path, sizeBytes};
  new PackStore(storage).markInstalled(event, installed);
  return installed;
}
