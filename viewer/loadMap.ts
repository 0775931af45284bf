import type {components} from '@/api/generated/schema';
import {createOnlineSource} from '@/basemap';

import {getElement} from './dom';
import type {MapContent, MapPanel} from './MapPanel';

async function fetchBasemap(): Promise<components['schemas']['Basemap']> {
  const response = await fetch('/api/basemap');
  if (!response.ok) {
    throw new Error(`GET /api/basemap returned status ${response.status}.`);
  }
  return response.json();
}

/** Resolves to null, and shows the panel's error, without a connection or WebGL. */
export async function loadMap(content: MapContent): Promise<MapPanel | null> {
  const panel = getElement('#map-panel');
  try {
    // MapLibre is most of the script's size, and the rest of the page works without it.
    const [basemap, module] = await Promise.all([
      fetchBasemap(),
      import('./MapPanel'),
    ]);
    const {zoom, ...center} = basemap.defaultView;
    const source = createOnlineSource(basemap, window.location.origin);
    const mapPanel = new module.MapPanel(source, {center, zoom}, content);
    panel.dataset.state = 'ready';
    return mapPanel;
  } catch (error) {
    console.error(error);
    panel.dataset.state = 'failed';
    getElement('#map-retry').addEventListener('click', () =>
      window.location.reload(),
    );
    return null;
  }
}
