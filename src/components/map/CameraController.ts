import {
  type FitOptions,
  getBboxCamera,
  getCenteredCamera,
  getSquareCamera,
  getTransitionDurationMs,
  getVisibleCenter,
  type MapFrame,
} from '@/basemap';
import {projectToScreen, unprojectFromScreen, type Viewport} from '@/geo';
import type {Bbox, LatLon, Square} from '@/types/geo';
import type {Camera, ScreenPoint} from '@/types/mapView';

import type {MapCanvasHandle, MapCanvasProps} from './types';

type CameraResolver = (frame: MapFrame) => Camera;

/** Mirrors the map view's camera, so that reading it is synchronous. */
export class CameraController implements MapCanvasHandle {
  readonly initialCamera: Camera;
  private camera: Camera;
  /**
   * The last command, repeated when the frame changes, because a sheet is measured only
   * after the command that accompanies it. A gesture clears it.
   */
  private resolveCamera: CameraResolver | null;

  constructor(
    initialView: MapCanvasProps['initialView'],
    private frame: MapFrame,
    private readonly moveCamera: (camera: Camera, durationMs: number) => void,
  ) {
    this.resolveCamera = currentFrame =>
      'bbox' in initialView
        ? getBboxCamera(initialView.bbox, currentFrame)
        : getCenteredCamera(initialView, currentFrame);
    this.initialCamera = this.resolveCamera(frame);
    this.camera = this.initialCamera;
  }

  getViewport(): Viewport {
    return {...this.camera, width: this.frame.width, height: this.frame.height};
  }

  getCamera(): Camera {
    return {
      center: this.getPositionAt(getVisibleCenter(this.frame)),
      zoom: this.camera.zoom,
    };
  }

  getPositionAt(point: ScreenPoint): LatLon {
    return unprojectFromScreen(point, this.getViewport());
  }

  getPointAt(position: LatLon): ScreenPoint {
    return projectToScreen(position, this.getViewport());
  }

  easeTo({center, zoom = this.camera.zoom}: {center: LatLon; zoom?: number}) {
    this.resolveCamera = null;
    this.animateTo(getCenteredCamera({center, zoom}, this.frame));
  }

  fitBounds(bbox: Bbox, options?: FitOptions) {
    this.runCommand(frame => getBboxCamera(bbox, frame, options));
  }

  showSquare(square: Square) {
    const startCamera = this.camera;
    this.runCommand(frame => getSquareCamera(square, startCamera, frame));
  }

  setFrame(frame: MapFrame) {
    const previous = this.frame;
    this.frame = frame;
    if (!this.resolveCamera) {
      return;
    }
    if (frame.width !== previous.width || frame.height !== previous.height) {
      this.moveCamera(this.resolveCamera(frame), 0);
    } else if (hasMorePadding(frame, previous)) {
      this.animateTo(this.resolveCamera(frame));
    }
  }

  handleMove(camera: Camera, isGesture: boolean) {
    this.camera = camera;
    if (isGesture) {
      this.resolveCamera = null;
    }
  }

  private runCommand(resolveCamera: CameraResolver) {
    this.resolveCamera = resolveCamera;
    this.animateTo(resolveCamera(this.frame));
  }

  private animateTo(camera: Camera) {
    if (camera !== this.camera) {
      this.moveCamera(camera, getTransitionDurationMs(this.camera, camera));
    }
  }
}

// A sheet that closes hides nothing, so the map stays still.
function hasMorePadding(frame: MapFrame, previous: MapFrame): boolean {
  return (['top', 'right', 'bottom', 'left'] as const).some(
    side => frame.padding[side] > previous.padding[side],
  );
}
