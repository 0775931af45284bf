import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import type {MapColour, Place} from '@/api/types';
import {DraggableList} from '@/components/DraggableList';
import {DragHandle} from '@/components/DragHandle';
import {EmptyState} from '@/components/EmptyState';
import {NumberTile} from '@/components/guide/NumberTile';
import {ListRow} from '@/components/ListRow';
import {SheetHeading} from '@/modals/SheetHeading';
import {useShowMenu} from '@/modals/useShowMenu';
import {formatShortAddress, getSquareAt} from '@/square';

import type {GuideSelection} from '../useGuideSelection';

function getAvailableMoves(index: number, lastIndex: number) {
  const moves = [
    {name: 'toStart', icon: ArrowUpToLine, toIndex: 0},
    {name: 'up', icon: ArrowUp, toIndex: Math.max(index - 1, 0)},
    {name: 'down', icon: ArrowDown, toIndex: Math.min(index + 1, lastIndex)},
    {name: 'toEnd', icon: ArrowDownToLine, toIndex: lastIndex},
  ] as const;
  return moves.filter(move => move.toIndex !== index);
}

interface Props {
  selection: GuideSelection;
  color: MapColour;
  onChoosePlaces: () => void;
}

export function OrderStep({selection, color, onChoosePlaces}: Props) {
  const {selectedPlaces, movePlace} = selection;
  const {t} = useTranslation();
  const showMenu = useShowMenu();

  function showMoveMenu({name}: Place, index: number) {
    const moves = getAvailableMoves(index, selectedPlaces.length - 1);
    showMenu(
      name,
      moves.map(move => ({
        icon: move.icon,
        label: t(`guides.publish.order.${move.name}`),
        onPress: () => {
          movePlace(index, move.toIndex);
          AccessibilityInfo.announceForAccessibility(
            t('guides.publish.order.moved', {name, position: move.toIndex + 1}),
          );
        },
      })),
    );
  }

  if (selectedPlaces.length === 0) {
    return (
      <EmptyState
        icon={ListOrdered}
        title={t('guides.publish.order.empty.title')}
        message={t('guides.publish.order.empty.message')}
        action={{
          label: t('guides.publish.order.empty.action'),
          onPress: onChoosePlaces,
        }}
      />
    );
  }

  const canMove = selectedPlaces.length > 1;
  return (
    <DraggableList
      data={selectedPlaces}
      keyExtractor={place => place.id}
      onReorder={({from, to}) => movePlace(from, to)}
      ListHeaderComponent={
        <SheetHeading
          title={t('guides.publish.order.title')}
          message={t(
            canMove
              ? 'guides.publish.order.message'
              : 'guides.publish.order.singlePlace',
          )}
        />
      }
      renderItem={({item: place, index}) => (
        <ListRow
          aria-label={t('guides.publish.order.moveLabel', {
            name: place.name,
            position: index + 1,
          })}
          leading={<NumberTile position={index + 1} color={color} />}
          title={place.name}
          subtitle={place.street || formatShortAddress(getSquareAt(place))}
          actions={canMove && <DragHandle />}
          onPress={canMove ? () => showMoveMenu(place, index) : undefined}
          className="bg-surface"
        />
      )}
    />
  );
}
