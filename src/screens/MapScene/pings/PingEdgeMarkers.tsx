import type {MapSceneState} from '../useMapScene';

export function PingEdgeMarkers(_props: {scene: MapSceneState}) {
  return null;
}
