import {CuratorEventsScreen} from '@/screens/CuratorEventsScreen/CuratorEventsScreen';

import type {ScreenTable} from './screenTable';

export const CURATOR_SCREENS: ScreenTable = {
  CuratorEvents: {component: CuratorEventsScreen},
};
