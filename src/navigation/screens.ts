import {ChooseNameScreen} from '@/screens/ChooseNameScreen/ChooseNameScreen';
import {CreditsScreen} from '@/screens/CreditsScreen/CreditsScreen';
import {DeleteAccountScreen} from '@/screens/DeleteAccountScreen/DeleteAccountScreen';
import {DisplayNameScreen} from '@/screens/DisplayNameScreen/DisplayNameScreen';
import {DrillPickerScreen} from '@/screens/DrillPickerScreen/DrillPickerScreen';
import {EventMapScreen} from '@/screens/EventMapScreen/EventMapScreen';
import {EventsScreen} from '@/screens/EventsScreen/EventsScreen';
import {GuidePreviewScreen} from '@/screens/GuidePreviewScreen/GuidePreviewScreen';
import {GuideScreen} from '@/screens/GuideScreen/GuideScreen';
import {GuidesScreen} from '@/screens/GuidesScreen/GuidesScreen';
import {ImportPlacesScreen} from '@/screens/ImportPlacesScreen/ImportPlacesScreen';
import {InviteScreen} from '@/screens/InviteScreen/InviteScreen';
import {JoinMapScreen} from '@/screens/JoinMapScreen/JoinMapScreen';
import {MapDetailScreen} from '@/screens/MapDetailScreen/MapDetailScreen';
import {MapFormScreen} from '@/screens/MapFormScreen/MapFormScreen';
import {MapHomeScreen} from '@/screens/MapHomeScreen/MapHomeScreen';
import {MapsScreen} from '@/screens/MapsScreen/MapsScreen';
import {MembersScreen} from '@/screens/MembersScreen/MembersScreen';
import {MovePlaceScreen} from '@/screens/MovePlaceScreen/MovePlaceScreen';
import {PingComposerScreen} from '@/screens/PingComposerScreen/PingComposerScreen';
import {PlaceFormScreen} from '@/screens/PlaceFormScreen/PlaceFormScreen';
import {PrivacyScreen} from '@/screens/PrivacyScreen/PrivacyScreen';
import {PublishGuideScreen} from '@/screens/PublishGuideScreen/PublishGuideScreen';
import {SearchScreen} from '@/screens/SearchScreen/SearchScreen';
import {SettingsScreen} from '@/screens/SettingsScreen/SettingsScreen';
import {SignInCodeScreen} from '@/screens/SignInCodeScreen/SignInCodeScreen';
import {SignInScreen} from '@/screens/SignInScreen/SignInScreen';
import {SpokenAddressScreen} from '@/screens/SpokenAddressScreen/SpokenAddressScreen';
import {WalkingRouteScreen} from '@/screens/WalkingRouteScreen/WalkingRouteScreen';

import {FADE_OPTIONS, FORM_OPTIONS, type ScreenTable} from './screenTable';

// The first screen of each table is its initial route.

export const SIGNED_OUT_SCREENS: ScreenTable = {
  SignIn: {component: SignInScreen},
  SignInCode: {component: SignInCodeScreen},
};

export const NEW_ACCOUNT_SCREENS: ScreenTable = {
  ChooseName: {component: ChooseNameScreen},
};

export const SIGNED_IN_SCREENS: ScreenTable = {
  MapHome: {component: MapHomeScreen},
  Search: {component: SearchScreen, options: FADE_OPTIONS},
  DrillPicker: {component: DrillPickerScreen, options: FADE_OPTIONS},
  SpokenAddress: {component: SpokenAddressScreen, options: FORM_OPTIONS},
  PlaceForm: {component: PlaceFormScreen, options: FORM_OPTIONS},
  MovePlace: {component: MovePlaceScreen, options: FADE_OPTIONS},

  Maps: {component: MapsScreen},
  MapForm: {component: MapFormScreen, options: FORM_OPTIONS},
  MapDetail: {component: MapDetailScreen},
  ImportPlaces: {component: ImportPlacesScreen, options: FORM_OPTIONS},

  PublishGuide: {component: PublishGuideScreen, options: FORM_OPTIONS},
  GuidePreview: {component: GuidePreviewScreen},
  Guides: {component: GuidesScreen},
  Guide: {component: GuideScreen},

  Invite: {component: InviteScreen},
  Members: {component: MembersScreen},
  JoinMap: {component: JoinMapScreen, options: FORM_OPTIONS},
  PingComposer: {component: PingComposerScreen, options: FADE_OPTIONS},

  Events: {component: EventsScreen},
  EventMap: {component: EventMapScreen},
  WalkingRoute: {component: WalkingRouteScreen, options: FADE_OPTIONS},

  Settings: {component: SettingsScreen},
  DisplayName: {component: DisplayNameScreen},
  Privacy: {component: PrivacyScreen},
  Credits: {component: CreditsScreen},
  DeleteAccount: {component: DeleteAccountScreen},
};
