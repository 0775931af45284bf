import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A list row that opens another screen or a sheet. */
export function NavigationRow({icon, title, subtitle, onPress}: Props) {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={2}
      trailing={<Icon icon={ChevronRight} tone="muted" />}
      onPress={() => onPress()}
    />
  );
}
