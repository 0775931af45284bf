import Bookmark from 'lucide-react-native/icons/bookmark';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import type {MapColour} from '@/api/types';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SectionHeading} from '@/components/SectionHeading';
import type {ImportedPlace, UnresolvedPlace} from '@/placeFiles';
import {UnresolvedRow} from '@/screens/shared/fileImport/UnresolvedRow';
import type {FoundSquares} from '@/screens/shared/fileImport/useFoundSquares';
import {formatShortAddress, getSquareAt} from '@/square';
import {MAP_COLORS} from '@/theme/tokens';

/** Keeps the title field and its error above the footer, which rides on the keyboard. */
const KEYBOARD_OFFSET = 140;

type Item =
  | {type: 'heading'; title: string}
  | {type: 'unresolved'; place: UnresolvedPlace; index: number}
  | {type: 'place'; place: ImportedPlace};

interface Props {
  header: ReactElement;
  places: ImportedPlace[];
  unresolved: UnresolvedPlace[];
  foundSquares: FoundSquares;
  color: MapColour;
  onFindRow: (index: number) => void;
}

function createSection(title: string, rows: Item[]): Item[] {
  return rows.length > 0 ? [{type: 'heading', title}, ...rows] : [];
}

function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

export function PreviewList({
  header,
  places,
  unresolved,
  foundSquares,
  color,
  onFindRow,
}: Props) {
  const {t} = useTranslation();
  const items = useMemo(
    () => [
      ...createSection(
        t('files.unresolved.title'),
        unresolved.map((place, index) => ({type: 'unresolved', place, index})),
      ),
      ...createSection(
        t('files.preview.places'),
        places.map(place => ({type: 'place', place})),
      ),
    ],
    [t, unresolved, places],
  );

  function renderItem({item}: {item: Item}) {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={item.title} />;
      case 'unresolved':
        return (
          <UnresolvedRow
            place={item.place}
            foundSquare={foundSquares.get(item.index)}
            onFind={() => onFindRow(item.index)}
          />
        );
      case 'place':
        return (
          <ListRow
            leading={<IconTile icon={Bookmark} color={MAP_COLORS[color]} />}
            title={item.place.name}
            subtitle={
              item.place.note || formatShortAddress(getSquareAt(item.place))
            }
          />
        );
    }
  }

  return (
    <FlatList
      data={items}
      windowSize={5}
      renderItem={renderItem}
      ListHeaderComponent={header}
      renderScrollComponent={FormScrollView}
      keyboardShouldPersistTaps="handled"
    />
  );
}
