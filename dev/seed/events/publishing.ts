import minBy from 'lodash/minBy';
import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';
import sharp from 'sharp';

import {
  addDrawnPaths,
  addFacilities,
  createEvent,
  fetchCuratorEvent,
  fetchExistingPaths,
  isBuildActive,
  setPathClosed,
  startPackBuild,
  uploadCover,
  type CuratorEvent,
  type EventDetails,
} from '@/api/curator';
import type {Facility} from '@/api/events';
import {getBboxCenter, getBboxOfPoints, getDistanceM} from '@/geo';
import type {LatLon} from '@/types/geo';

import {PROJECT_DIRECTORY} from '../../start/processes';
import type {ApiUser} from '../ApiUser';

const BUILD_POLL_INTERVAL_MS = 250;

export interface EventSeed extends EventDetails {
  /** The name of an SVG file in covers/. */
  coverFileName?: string;
  facilities?: Omit<Facility, 'id'>[];
  drawnPaths?: LatLon[][];
  /** Closes the existing path whose center is nearest to this position. */
  closedPathCenter?: LatLon;
}

/** `environment` names the database, in DATABASE_URL. */
export async function grantCuratorRole(
  email: string,
  environment = process.env,
): Promise<void> {
  await promisify(execFile)(
    'npm',
    ['run', '--silent', 'manage', '--', 'grant_curator', email],
    {cwd: PROJECT_DIRECTORY, env: environment},
  );
}

export function renderCoverPng(coverFileName: string): Promise<Buffer> {
  return sharp(path.join(__dirname, 'covers', coverFileName))
    .png()
    .toBuffer();
}

async function addCover({client}: ApiUser, eventId: string, fileName: string) {
  const bytes = new Uint8Array(await renderCoverPng(fileName));
  const form = new FormData();
  form.append('file', new File([bytes], 'cover.png', {type: 'image/png'}));
  await uploadCover(client, eventId, form);
}

async function closePath({client}: ApiUser, eventId: string, center: LatLon) {
  const paths = await fetchExistingPaths(client, eventId);
  const nearestPath = minBy(paths, ({points}) => {
    const bbox = getBboxOfPoints(points);
    return bbox && getDistanceM(getBboxCenter(bbox), center);
  });
  if (!nearestPath) {
    throw new Error(`Event ${eventId} has no existing path to close.`);
  }
  await setPathClosed(client, eventId, nearestPath.id, true);
}

export async function createDraftEvent(
  curator: ApiUser,
  seed: EventSeed,
): Promise<CuratorEvent> {
  const {
    coverFileName,
    facilities = [],
    drawnPaths = [],
    closedPathCenter,
    ...details
  } = seed;
  const {id} = await createEvent(curator.client, randomUUID(), details);
  await addFacilities(
    curator.client,
    id,
    facilities.map(facility => ({...facility, id: randomUUID()})),
  );
  await addDrawnPaths(
    curator.client,
    id,
    drawnPaths.map(points => ({id: randomUUID(), points})),
  );
  if (closedPathCenter) {
    await closePath(curator, id, closedPathCenter);
  }
  if (coverFileName) {
    await addCover(curator, id, coverFileName);
  }
  return fetchCuratorEvent(curator.client, id);
}

/** Publishes the current draft as the next version, and waits for its pack. */
export async function publishDraft(
  {client}: ApiUser,
  eventId: string,
): Promise<CuratorEvent> {
  let event = await startPackBuild(client, eventId);
  while (isBuildActive(event)) {
    await setTimeout(BUILD_POLL_INTERVAL_MS);
    event = await fetchCuratorEvent(client, eventId);
  }
  if (event.build?.status === 'failed') {
    throw new Error(
      `The pack build of "${event.title}" failed: ${event.build.failureReason}`,
    );
  }
  return event;
}

export async function publishEvent(
  curator: ApiUser,
  seed: EventSeed,
): Promise<CuratorEvent> {
  const {id} = await createDraftEvent(curator, seed);
  return publishDraft(curator, id);
}
