import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {SquareSelection} from '@/atoms/mapFocus';
import {AlreadySavedNotice} from '@/components/place/AlreadySavedNotice';
import {NudgeArrows} from '@/components/place/NudgeArrows';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {encodeSquareCode} from '@/square';

import {AddressHeadline} from './AddressHeadline';
import {SquareActions, type SquareActionHandlers} from './SquareActions';
import {useShare} from '../share/useShare';

interface Props extends SquareActionHandlers {
  selection: SquareSelection;
  heading?: ReactNode;
  onSelect: (selection: SquareSelection) => void;
}

export function SquareDetails({
  selection,
  heading,
  onSelect,
  ...handlers
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showPlace} = useShowOnMap();
  const {shareSquare} = useShare();
  const {square, name} = selection;
  const squareCode = encodeSquareCode(square);

  return (
    <>
      {heading}
      {!heading && name ? (
        <Text variant="headline" numberOfLines={2} className="-mb-3">
          {name}
        </Text>
      ) : null}
      <AddressHeadline square={square} name={name} />
      <AlreadySavedNotice squareCode={squareCode} onOpen={showPlace} />
      <SquareActions
        selection={selection}
        primaryAction={{
          icon: Bookmark,
          label: t('common.save'),
          onPress: () =>
            navigation.navigate('PlaceForm', {squareCode, suggestedName: name}),
        }}
        onShare={() => shareSquare(square, name)}
        {...handlers}
      />
      <NudgeArrows
        square={square}
        onChange={neighbor => onSelect({square: neighbor, name})}
      />
    </>
  );
}
