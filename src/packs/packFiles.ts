import * as v from 'valibot';

import type {FacilityCategory} from '@/api/events';
import {buildWalkGraph, type WalkGraph} from '@/routing';
import type {FileSystem} from '@/types/services';

import {PackError} from './PackError';
import type {InstalledPack, PackManifest} from './types';

export const PACKS_DIRECTORY = 'packs';
const PACK_FORMAT_VERSION = 1;

/** Ordered by how urgently a visitor looks for each. */
export const FACILITY_CATEGORIES: FacilityCategory[] = [
  'toilet',
  'firstAid',
  'water',
  'stage',
  'soundSystem',
  'exit',
];

const MANIFEST_FILE = 'manifest.json';
const WALK_GRAPH_FILE = 'walk-graph.json';
const TILES_FILE = 'tiles.pmtiles';

const headerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({formatVersion: v.number()}),
);

const manifestSchema: v.GenericSchema<PackManifest> = v.object({
  formatVersion: v.number(),
  event: v.object({
    id: v.string(),
    title: v.string(),
    startsAt: v.string(),
    endsAt: v.string(),
    timeZone: v.string(),
    bbox: v.tuple([v.number(), v.number(), v.number(), v.number()]),
    version: v.number(),
  }),
  facilities: v.array(
    v.object({
      id: v.string(),
      category: v.picklist(FACILITY_CATEGORIES),
      name: v.string(),
      lat: v.number(),
      lon: v.number(),
    }),
  ),
  drawnPaths: v.array(
    v.object({
      id: v.string(),
      points: v.array(v.object({lat: v.number(), lon: v.number()})),
    }),
  ),
  basemap: v.object({
    minZoom: v.number(),
    maxZoom: v.number(),
    attribution: v.array(v.object({text: v.string(), url: v.string()})),
  }),
});

export function getEventDirectory(eventId: string): string {
  return `${PACKS_DIRECTORY}/${eventId}`;
}

/** Removes every entry of `directory` whose path is not in `keptPaths`. */
export async function pruneDirectory(
  fileSystem: FileSystem,
  directory: string,
  keptPaths: (string | undefined)[],
): Promise<void> {
  for (const name of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!keptPaths.includes(path)) {
      await fileSystem.remove(path);
    }
  }
}

async function requireFile(fileSystem: FileSystem, path: string) {
  if ((await fileSystem.getSize(path)) === undefined) {
    throw new PackError('corrupt', `${path} is missing.`);
  }
}

function parseManifest<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    throw new PackError('corrupt', v.summarize(result.issues));
  }
  return result.output;
}

/** Throws a PackError unless `directory` holds a pack that this release can use. */
export async function readManifest(
  fileSystem: FileSystem,
  directory: string,
): Promise<PackManifest> {
  const path = `${directory}/${MANIFEST_FILE}`;
  await requireFile(fileSystem, path);
  const content = parseManifest(headerSchema, await fileSystem.readText(path));
  if (content.formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackError(
      'unsupportedFormat',
      `formatVersion is ${content.formatVersion}, expected ${PACK_FORMAT_VERSION}.`,
    );
  }
  await requireFile(fileSystem, `${directory}/${WALK_GRAPH_FILE}`);
  await requireFile(fileSystem, `${directory}/${TILES_FILE}`);
  return parseManifest(manifestSchema, content);
}

export async function loadWalkGraph(
  fileSystem: FileSystem,
  pack: InstalledPack,
): Promise<WalkGraph> {
  const text = await fileSystem.readText(`${pack.path}/${WALK_GRAPH_FILE}`);
  return buildWalkGraph(JSON.parse(text));
}
