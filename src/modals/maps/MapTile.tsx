import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';

import type {PlaceMap} from '@/api/types';
import {IconTile} from '@/components/IconTile';
import {MAP_COLORS} from '@/theme/tokens';

const KIND_ICONS = {
  personal: Lock,
  shared: Users,
  publicGuide: Globe,
  event: Ticket,
};

export function MapTile({map}: {map: Pick<PlaceMap, 'kind' | 'colour'>}) {
  return (
    <IconTile icon={KIND_ICONS[map.kind]} color={MAP_COLORS[map.colour]} />
  );
}
