import type {LucideIcon} from 'lucide-react-native';
import {useCallback} from 'react';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';

import {SheetHeading} from './SheetHeading';
import {useShowSheet} from './useShowSheet';

export interface MenuItem {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** An item that is `false` is left out, so that it can be conditional. */
type ShowMenu = (title: string, items: (MenuItem | false)[]) => void;

export function useShowMenu(): ShowMenu {
  const showSheet = useShowSheet();
  return useCallback<ShowMenu>(
    (title, items) => {
      void showSheet(title, close => (
        <>
          <SheetHeading title={title} />
          {items.map(
            item =>
              item && <MenuRow key={item.label} item={item} onClose={close} />,
          )}
        </>
      ));
    },
    [showSheet],
  );
}

function MenuRow({item, onClose}: {item: MenuItem; onClose: () => void}) {
  const tone = item.isDestructive ? 'danger' : 'default';
  return (
    <ListRow
      leading={<IconTile icon={item.icon} tone={tone} />}
      title={item.label}
      titleTone={tone}
      subtitle={item.description}
      subtitleLineCount={2}
      onPress={() => {
        onClose();
        item.onPress();
      }}
    />
  );
}
