import {type GeoJSONSource, Map as MapLibreMap, type Point} from 'maplibre-gl';

import {
  getPointPositions,
  MAX_CLUSTER_SIZE,
  MAX_ZOOM,
  mergeOverlays,
  MIN_ZOOM,
  PIN_HIT_SLOP,
  toLngLat,
} from '@/basemap';
import type {
  Camera,
  MapPress,
  MapViewHandle,
  MapViewProps,
} from '@/types/mapView';

export type WebMapProps = Omit<MapViewProps, 'ref'>;

/** The map view interface on MapLibre GL JS, for the web viewer and the app's preview. */
export class WebMap implements MapViewHandle {
  readonly map: MapLibreMap;
  private isStyleLoaded = false;

  constructor(
    container: HTMLElement,
    private props: WebMapProps,
  ) {
    this.map = new MapLibreMap({
      container,
      style: props.mapStyle,
      center: toLngLat(props.initialCamera.center),
      zoom: props.initialCamera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      interactive: props.isInteractive,
      attributionControl: false,
      locale: {'Map.Title': props.accessibilityLabel},
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.addListeners();
  }

  setProps(props: WebMapProps) {
    const previous = this.props;
    this.props = props;
    const isChanged =
      props.mapStyle !== previous.mapStyle ||
      props.overlays.length !== previous.overlays.length ||
      props.overlays.some(
        (overlay, index) => overlay !== previous.overlays[index],
      );
    if (isChanged && this.isStyleLoaded) {
      this.applyStyle();
    }
  }

  getCamera(): Camera {
    const {lat, lng} = this.map.getCenter().wrap();
    return {center: {lat, lon: lng}, zoom: this.map.getZoom()};
  }

  moveCamera({center, zoom}: Camera, durationMs: number) {
    this.map.easeTo({center: toLngLat(center), zoom, duration: durationMs});
  }

  async getClusterPositions(overlayId: string, clusterId: number) {
    const source = this.map.getSource<GeoJSONSource>(overlayId);
    const leaves = await source?.getClusterLeaves(
      clusterId,
      MAX_CLUSTER_SIZE,
      0,
    );
    return getPointPositions(leaves ?? []);
  }

  private applyStyle() {
    // setStyle applies only the difference from the current style.
    this.map.setStyle(mergeOverlays(this.props.mapStyle, this.props.overlays));
  }

  private findFeature({x, y}: Point): MapPress['feature'] {
    const layers = this.props.overlays
      .filter(overlay => overlay.isPressable)
      .flatMap(overlay => overlay.layers.map(layer => layer.id))
      .filter(layerId => this.map.getLayer(layerId));
    const [feature] = this.map.queryRenderedFeatures(
      [
        [x - PIN_HIT_SLOP, y - PIN_HIT_SLOP],
        [x + PIN_HIT_SLOP, y + PIN_HIT_SLOP],
      ],
      {layers},
    );
    return (
      feature && {overlayId: feature.source, properties: feature.properties}
    );
  }

  private addListeners() {
    const {map} = this;
    void map.once('style.load', () => {
      this.isStyleLoaded = true;
      this.applyStyle();
    });
    map.on('move', ({originalEvent}) =>
      this.props.onCameraMove(this.getCamera(), originalEvent !== undefined),
    );
    map.on('moveend', () => this.props.onCameraIdle(this.getCamera()));
    map.on('click', ({lngLat, point}) => {
      const {lat, lng} = lngLat.wrap();
      this.props.onPress({
        position: {lat, lon: lng},
        feature: this.findFeature(point),
      });
    });
    map.on('mousemove', ({point}) => {
      map.getCanvas().style.cursor = this.findFeature(point) ? 'pointer' : '';
    });
  }
}
