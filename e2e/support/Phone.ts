import {expect, type Locator, type Page} from '@playwright/test';
import type {Map as MapLibreMap} from 'maplibre-gl';

import type {LatLon} from '@/types/geo';

import {APP_URL, MAIL_URL} from './stack';
import {fetchSignInCode} from '../../dev/mail/fetchSignInCode';
import type {DevSwitches} from '../../dev/standIns/devSwitches';

type MapElement = HTMLElement & {map: MapLibreMap};

/** The app on one device, with its own storage. */
export class Phone {
  constructor(readonly page: Page) {}

  get map(): Locator {
    return this.page.getByTestId('map-view').filter({visible: true}).last();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  /** Screens under the top one stay in the document, so this takes visible text only. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  async press(buttonName: string | RegExp): Promise<void> {
    await this.getButton(buttonName).click();
  }

  /** Starts or restarts the app, as a tap on `link` would if it is given. */
  async launch(link?: string): Promise<void> {
    await this.page.goto(
      link ? `${APP_URL}?link=${encodeURIComponent(link)}` : APP_URL,
    );
  }

  /** Restarts the app on a clock that `page.clock` can advance. */
  async installClock(): Promise<void> {
    await this.page.clock.install();
    await this.launch();
    await expect(this.map).toBeVisible();
  }

  /** Opens `url` in the running app. */
  async openLink(url: string): Promise<void> {
    await this.page.evaluate(link => window.standIns.openLink(link), url);
  }

  /** Presses a button that opens the document picker, and picks a file there. */
  async pickFile(
    buttonName: string,
    fileName: string,
    content: string | Buffer,
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(buttonName),
    ]);
    await fileChooser.setFiles({
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  async requestCode(email: string): Promise<void> {
    await this.getField('Email address').fill(email);
    await this.press('Email me a code');
    await expect(this.getField('Sign-in code')).toBeVisible();
  }

  async signIn(email: string): Promise<void> {
    await this.requestCode(email);
    const code = await fetchSignInCode(MAIL_URL, email);
    await this.getField('Sign-in code').fill(code);
    await expect(this.getField('Sign-in code')).toBeHidden();
  }

  async setSwitches(changes: Partial<DevSwitches>): Promise<void> {
    await this.page.evaluate(
      switches => window.standIns.devSwitches.set(switches),
      changes,
    );
  }

  /** Waits until every visible map is drawn and at rest. */
  async waitForMap(): Promise<void> {
    // A camera move that was just requested starts within two frames.
    await this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    const busyMaps = this.page
      .locator('[data-testid="map-view"]:not([data-idle="true"])')
      .filter({visible: true});
    await expect(busyMaps).toHaveCount(0);
  }

  async tapMap({lat, lon}: LatLon): Promise<void> {
    await expect(this.map).toBeVisible();
    await this.waitForMap();
    const point = await this.map.evaluate(
      (element: MapElement, position) => {
        const {x, y} = element.map.project(position);
        const {left, top} = element.getBoundingClientRect();
        return {x: left + x, y: top + y};
      },
      {lat, lon},
    );
    await this.page.mouse.click(point.x, point.y);
  }

  /** The properties of the features that the map has drawn in `layerId`. */
  async getDrawnFeatures(layerId: string) {
    await this.waitForMap();
    return this.map.evaluate(
      ({map}: MapElement, layers) =>
        map.queryRenderedFeatures({layers}).map(feature => feature.properties),
      [layerId],
    );
  }

  async getMapCenter(): Promise<LatLon> {
    await this.waitForMap();
    return this.map.evaluate((element: MapElement) => {
      const {lat, lng} = element.map.getCenter();
      return {lat, lon: lng};
    });
  }
}
