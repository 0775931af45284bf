import type {Bbox, LatLon} from './geo';

export type CuratorRouteParams = {
  CuratorEvents: undefined;
  CuratorEvent: {eventId: string};
  /** Edits the event `eventId`, or creates one. The pickers set the other params. */
  CuratorEventForm: {eventId?: string; timeZone?: string; bbox?: Bbox};
  CuratorTimeZone: {timeZone: string; date: string};
  /** Search returns its result in `foundSquareCode`, here and in CuratorImport. */
  CuratorArea: {bbox?: Bbox; eventId?: string; foundSquareCode?: string};
  /** Opens the facility `facilityId` for editing. */
  CuratorFacilities: {eventId: string; facilityId?: string};
  CuratorFacilityList: {eventId: string};
  /** Selects the path `pathId`, or starts with the map at `center`. */
  CuratorPaths: {eventId: string; pathId?: string; center?: LatLon};
  CuratorPathList: {eventId: string; mapCenter: LatLon};
  CuratorImport: {eventId: string; foundSquareCode?: string};
};
