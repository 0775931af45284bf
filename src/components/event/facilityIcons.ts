import type {LucideIcon} from 'lucide-react-native';
import Cross from 'lucide-react-native/icons/cross';
import Droplet from 'lucide-react-native/icons/droplet';
import LogOut from 'lucide-react-native/icons/log-out';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Speaker from 'lucide-react-native/icons/speaker';
import Toilet from 'lucide-react-native/icons/toilet';

import type {FacilityCategory} from '@/api/events';

/** The same glyphs as on the map's facility pins. */
export const FACILITY_ICONS: Record<FacilityCategory, LucideIcon> = {
  toilet: Toilet,
  firstAid: Cross,
  water: Droplet,
  stage: MicVocal,
  soundSystem: Speaker,
  exit: LogOut,
};
