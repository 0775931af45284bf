import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {CuratorRouteParams} from './curatorNavigation';
import type {LatLon} from './geo';

export type RouteParams = CuratorRouteParams & {
  SignIn: undefined;
  SignInCode: {email: string; resendAtMs: number};
  ChooseName: undefined;

  MapHome: undefined;
  Search: {
    mapCenter: LatLon;
    /** The event whose facilities are listed first. */
    eventId?: string;
    initialText?: string;
    /** The screen that gets the result as `foundSquareCode`, instead of the map. */
    returnsTo?: 'ImportPlaces' | 'CuratorImport' | 'CuratorArea';
  };
  DrillPicker: {mapCenter: LatLon};
  SpokenAddress: {squareCode: string; name?: string};
  /** Edits the place `placeId`, or saves a new one. */
  PlaceForm: {squareCode: string; placeId?: string; suggestedName?: string};
  /** Moves the place `placeId`, or returns the square to PlaceForm. */
  MovePlace: {squareCode: string; placeId?: string};

  Maps: undefined;
  /** Edits the map `mapId`, or creates one. */
  MapForm: {mapId?: string};
  MapDetail: {mapId: string};
  ImportPlaces: {mapId?: string; foundSquareCode?: string};

  PublishGuide: {mapId: string};
  GuidePreview: {mapId: string; placeIds: string[]; introduction: string};
  Guides: {mapCenter: LatLon};
  Guide: {shareSlug: string; placeId?: string};

  Invite: {mapId: string};
  Members: {mapId: string};
  JoinMap: {token: string};
  /** Without `squareCode`, the user first chooses a square near `mapCenter`. */
  PingComposer: {mapCenter: LatLon; squareCode?: string; eventId?: string};

  Events: undefined;
  EventMap: {eventId: string};
  WalkingRoute: {
    destination: LatLon;
    destinationName?: string;
    facilityId?: string;
    /** The pack to prefer where events overlap. */
    eventId?: string;
    /** The map center from before the destination was chosen. */
    previousCenter: LatLon;
  };

  Settings: undefined;
  DisplayName: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
