import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {IconTile, SquareTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import type {UnresolvedPlace} from '@/placeFiles';
import {formatShortAddress} from '@/square';
import type {Square} from '@/types/geo';

interface Props {
  place: UnresolvedPlace;
  foundSquare: Square | undefined;
  onFind: () => void;
}

export function UnresolvedRow({place, foundSquare, onFind}: Props) {
  const {t} = useTranslation();
  const name = place.name || t('files.unresolved.unnamed');
  const actionKey = foundSquare ? 'change' : 'find';
  return (
    <ListRow
      leading={foundSquare ? <SquareTile /> : <IconTile icon={MapPinOff} />}
      title={name}
      subtitle={
        foundSquare
          ? formatShortAddress(foundSquare)
          : t(`files.unresolved.${place.reason}`)
      }
      subtitleLineCount={3}
      actions={
        <Button
          size="pill"
          variant={foundSquare ? 'secondary' : 'tinted'}
          label={t(`files.unresolved.${actionKey}`)}
          accessibilityLabel={t(`files.unresolved.${actionKey}Label`, {name})}
          onPress={onFind}
          className="mx-2.5"
        />
      }
    />
  );
}
