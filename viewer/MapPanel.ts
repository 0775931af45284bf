import {setWorkerUrl} from 'maplibre-gl';

import {
  type BasemapSource,
  buildGridOverlay,
  buildMapStyle,
  CLUSTER_FIT_OPTIONS,
  flattenOverlays,
  getBboxCamera,
  getGridBbox,
  getSquareCamera,
  getTransitionDurationMs,
  type MapFrame,
} from '@/basemap';
import {getBboxOfPoints} from '@/geo';
import type {ColorScheme} from '@/theme/tokens';
import type {Bbox, LatLon, Square} from '@/types/geo';
import type {Camera, MapOverlay, MapPress} from '@/types/mapView';

import {getElement} from './dom';
import {getPlaceCamera} from './placeCamera';
import {WebMap, type WebMapProps} from './WebMap';

// Clears the header, which floats over the map on a phone, the buttons and the attribution.
// It is symmetric, so that zooming keeps a centered spot in place.
const PADDING = {top: 60, right: 44, bottom: 60, left: 44};

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

setWorkerUrl(new URL('mapWorker.js', import.meta.url).href);

/** What one page shows on the map. */
export interface MapContent {
  /** Omitted to open on the basemap's default view. */
  getInitialCamera?(frame: MapFrame): Camera;
  getOverlays(scheme: ColorScheme): MapOverlay[];
  onPress?(press: MapPress): void;
}

export class MapPanel {
  private readonly container = getElement('#map');
  private readonly webMap: WebMap;
  private gridBbox: Bbox | null = null;

  constructor(
    private readonly source: BasemapSource,
    private readonly defaultCamera: Camera,
    private readonly content: MapContent,
  ) {
    this.webMap = new WebMap(this.container, this.getProps());
    this.updateGrid(this.webMap.getCamera());
    this.showAttribution();

    const {map} = this.webMap;
    darkSchemeQuery.addEventListener('change', () => this.redraw());
    getElement('#map-zoom-in').addEventListener('click', () => map.zoomIn());
    getElement('#map-zoom-out').addEventListener('click', () => map.zoomOut());
    getElement('#map-reset').addEventListener('click', () =>
      this.animateTo(this.getInitialCamera()),
    );
  }

  getCenter(): LatLon {
    return this.webMap.getCamera().center;
  }

  redraw(): void {
    this.webMap.setProps(this.getProps());
  }

  showPlace(position: LatLon): void {
    this.animateTo(getPlaceCamera(position, this.getFrame()));
  }

  /** Resolves when the camera has stopped. */
  async showSquare(square: Square): Promise<void> {
    const moveEnd = this.webMap.map.once('moveend');
    this.animateTo(
      getSquareCamera(square, this.webMap.getCamera(), this.getFrame()),
    );
    await moveEnd;
  }

  private getFrame(): MapFrame {
    const {clientWidth: width, clientHeight: height} = this.container;
    return {width, height, padding: PADDING};
  }

  private getInitialCamera(): Camera {
    return (
      this.content.getInitialCamera?.(this.getFrame()) ?? this.defaultCamera
    );
  }

  private getProps(): WebMapProps {
    const scheme = darkSchemeQuery.matches ? 'dark' : 'light';
    return {
      mapStyle: buildMapStyle(this.source, scheme),
      overlays: flattenOverlays([
        buildGridOverlay(this.gridBbox, scheme),
        ...this.content.getOverlays(scheme),
      ]),
      initialCamera: this.getInitialCamera(),
      isInteractive: true,
      accessibilityLabel: 'Map',
      onPress: press => this.handlePress(press),
      onCameraMove: camera => this.updateGrid(camera),
      onCameraIdle: camera => this.updateGrid(camera),
    };
  }

  private animateTo(camera: Camera): void {
    this.webMap.moveCamera(
      camera,
      getTransitionDurationMs(this.webMap.getCamera(), camera),
    );
  }

  private updateGrid(camera: Camera): void {
    const gridBbox = getGridBbox(
      {...this.getFrame(), ...camera},
      this.gridBbox,
    );
    if (gridBbox !== this.gridBbox) {
      this.gridBbox = gridBbox;
      this.redraw();
    }
  }

  private async handlePress(press: MapPress): Promise<void> {
    const clusterId = press.feature?.properties?.cluster_id;
    if (!press.feature || typeof clusterId !== 'number') {
      this.content.onPress?.(press);
      return;
    }
    const bbox = getBboxOfPoints(
      await this.webMap.getClusterPositions(press.feature.overlayId, clusterId),
    );
    if (bbox) {
      this.animateTo(getBboxCamera(bbox, this.getFrame(), CLUSTER_FIT_OPTIONS));
    }
  }

  private showAttribution(): void {
    const links = this.source.attribution.map(({text, url}) =>
      Object.assign(document.createElement('a'), {
        textContent: text,
        href: url,
      }),
    );
    getElement('#map-attribution').replaceChildren(...links);
  }
}
