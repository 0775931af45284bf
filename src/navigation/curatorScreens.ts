import {CuratorAreaScreen} from '@/screens/CuratorAreaScreen/CuratorAreaScreen';
import {CuratorEventFormScreen} from '@/screens/CuratorEventFormScreen/CuratorEventFormScreen';
import {CuratorEventScreen} from '@/screens/CuratorEventScreen/CuratorEventScreen';
import {CuratorEventsScreen} from '@/screens/CuratorEventsScreen/CuratorEventsScreen';
import {CuratorFacilitiesScreen} from '@/screens/CuratorFacilitiesScreen/CuratorFacilitiesScreen';
import {CuratorFacilityListScreen} from '@/screens/CuratorFacilityListScreen/CuratorFacilityListScreen';
import {CuratorImportScreen} from '@/screens/CuratorImportScreen/CuratorImportScreen';
import {CuratorPathListScreen} from '@/screens/CuratorPathListScreen/CuratorPathListScreen';
import {CuratorPathsScreen} from '@/screens/CuratorPathsScreen/CuratorPathsScreen';
import {CuratorTimeZoneScreen} from '@/screens/CuratorTimeZoneScreen/CuratorTimeZoneScreen';

import {FORM_OPTIONS, type ScreenTable} from './screenTable';

export const CURATOR_SCREENS: ScreenTable = {
  CuratorEvents: {component: CuratorEventsScreen},
  CuratorEvent: {component: CuratorEventScreen},
  CuratorEventForm: {component: CuratorEventFormScreen, options: FORM_OPTIONS},
  CuratorTimeZone: {component: CuratorTimeZoneScreen},
  CuratorArea: {component: CuratorAreaScreen, options: FORM_OPTIONS},
  CuratorFacilities: {component: CuratorFacilitiesScreen},
  CuratorFacilityList: {component: CuratorFacilityListScreen},
  CuratorPaths: {component: CuratorPathsScreen},
  CuratorPathList: {component: CuratorPathListScreen},
  CuratorImport: {component: CuratorImportScreen},
};
