import 'maplibre-gl/dist/maplibre-gl.css';

import {setWorkerUrl} from 'maplibre-gl';
import {useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';

import type {MapViewComponent, MapViewProps} from '@/types/mapView';
import type {FileSystem} from '@/types/services';

import {addMapFileProtocols} from './mapFileProtocols';
import {WebMap} from '../../viewer/WebMap';

const CONTAINER_STYLE = {position: 'absolute', inset: 0} as const;

/** Gives Playwright `container.map`, and `data-idle` once the map is drawn and still. */
function exposeToTests(container: HTMLElement, {map}: WebMap) {
  Object.assign(container, {map});
  for (const event of ['movestart', 'dataloading', 'render', 'idle'] as const) {
    map.on(event, () => {
      container.dataset.idle = String(event === 'idle');
    });
  }
}

function BrowserMapView({ref, ...props}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const webMapRef = useRef<WebMap>(null);
  const [initialProps] = useState(props);

  useLayoutEffect(() => {
    const container = containerRef.current!;
    const webMap = new WebMap(container, initialProps);
    webMapRef.current = webMap;
    exposeToTests(container, webMap);
    return () => webMap.map.remove();
  }, [initialProps]);
  useLayoutEffect(() => webMapRef.current!.setProps(props));
  useImperativeHandle(ref, () => webMapRef.current!, []);

  return (
    <div ref={containerRef} data-testid="map-view" style={CONTAINER_STYLE} />
  );
}

export function createBrowserMapView(fileSystem: FileSystem): MapViewComponent {
  setWorkerUrl(
    new URL('maplibre-gl/dist/maplibre-gl-worker.mjs', import.meta.url).href,
  );
  addMapFileProtocols(fileSystem);
  return BrowserMapView;
}
