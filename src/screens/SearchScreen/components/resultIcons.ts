import type {LucideIcon} from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bed from 'lucide-react-native/icons/bed';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cross from 'lucide-react-native/icons/cross';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Mailbox from 'lucide-react-native/icons/mailbox';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

import type {SearchResult} from '@/api/types';

const KIND_ICONS = {
  street: Signpost,
  address: House,
  postcode: Mailbox,
  place: MapPin,
};

/** Each icon, with the OpenStreetMap values that it stands for. */
// prettier-ignore
const CATEGORY_ICONS: [LucideIcon, string[]][] = [
  [MapIcon, ['city', 'town', 'village', 'hamlet', 'suburb', 'quarter', 'neighbourhood']],
  [Utensils, ['restaurant', 'fast_food', 'food_court', 'deli']],
  [Coffee, ['cafe', 'bakery', 'ice_cream', 'tea', 'confectionery']],
  [Beer, ['pub', 'bar', 'biergarten', 'nightclub', 'alcohol']],
  [ShoppingCart, ['supermarket', 'convenience', 'kiosk', 'greengrocer', 'marketplace']],
  [ShoppingBag, ['shop', 'mall', 'department_store', 'clothes', 'shoes', 'jewelry', 'books', 'gift', 'furniture', 'electronics', 'toys']],
  [Scissors, ['hairdresser', 'beauty', 'tailor']],
  [Bed, ['hotel', 'hostel', 'motel', 'guest_house']],
  [Landmark, ['museum', 'gallery', 'artwork', 'memorial', 'monument', 'attraction', 'castle', 'place_of_worship', 'townhall', 'embassy', 'government']],
  [Drama, ['theatre', 'cinema', 'arts_centre', 'events_venue']],
  [Trees, ['park', 'garden', 'playground', 'nature_reserve', 'camp_site']],
  [Dumbbell, ['sports_centre', 'fitness_centre', 'stadium', 'pitch', 'swimming_pool']],
  [Bus, ['bus_stop', 'bus_station']],
  [TrainFront, ['station', 'halt', 'tram_stop', 'subway_entrance']],
  [Bike, ['bicycle', 'bicycle_rental', 'bicycle_parking']],
  [SquareParking, ['parking', 'parking_entrance']],
  [Fuel, ['fuel', 'charging_station']],
  [Cross, ['hospital', 'clinic', 'doctors', 'dentist', 'pharmacy']],
  [GraduationCap, ['school', 'college', 'university', 'kindergarten', 'library']],
  [Banknote, ['bank', 'atm', 'bureau_de_change']],
  [Mailbox, ['post_office', 'parcel_locker']],
  [Briefcase, ['company', 'office', 'ngo', 'lawyer', 'association']],
  [Building, ['building', 'apartments', 'commercial', 'city_block']],
];

export function getResultIcon({kind, category}: SearchResult): LucideIcon {
  const entry = CATEGORY_ICONS.find(([, categories]) =>
    categories.includes(category),
  );
  return entry?.[0] ?? KIND_ICONS[kind];
}
