import AxeBuilder from '@axe-core/playwright';

import {
  MAX_MAP_TITLE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_NOTE_LENGTH,
} from '@/api/limits';

import {expect, test} from './fixtures';
import type {Phone} from './Phone';
import type {MapSeed} from '../../dev/seed/ApiUser';

const OUTPUT_DIRECTORY = 'build/screenshots';
const FILLER = ' beside the weatherworn harbourmaster’s workshop';

function isSmallPhone(): boolean {
  return test.info().project.name === 'screenshots-small';
}

/** On the small phone, pads `text` to the longest that its field allows. */
export function padText(text: string, maxLength: number): string {
  return isSmallPhone() ? text.padEnd(maxLength, FILLER).trim() : text;
}

export function padMapSeed(map: MapSeed): MapSeed {
  return {
    ...map,
    title: padText(map.title, MAX_MAP_TITLE_LENGTH),
    places: map.places?.map(place => ({
      ...place,
      name: padText(place.name, MAX_PLACE_NAME_LENGTH),
      note: place.note && padText(place.note, MAX_PLACE_NOTE_LENGTH),
    })),
  };
}

async function findSeriousViolations({page}: Phone): Promise<string[]> {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

/** Saves the screen in light and dark, and checks both with axe. */
export async function captureScreen(phone: Phone, name: string): Promise<void> {
  const size = isSmallPhone() ? 'small' : 'phone';
  // A render during the switch can make Chromium skip the media query's change event.
  await phone.waitForMap();
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.page.emulateMedia({colorScheme});
    await phone.waitForMap();
    await phone.page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${size}.${colorScheme}.png`,
    });
    expect
      .soft(await findSeriousViolations(phone), `${name} in ${colorScheme}`)
      .toEqual([]);
  }
}

export async function captureOnceVisible(
  phone: Phone,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}
