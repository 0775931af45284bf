import type {MapSceneState} from '../useMapScene';

export function PingCards(_props: {scene: MapSceneState}) {
  return null;
}
