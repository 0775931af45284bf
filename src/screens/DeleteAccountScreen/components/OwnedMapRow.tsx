import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import type {PlaceMap} from '@/api/types';
import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {MapTile} from '@/modals/maps/MapTile';

import type {MapOutcome} from '../useMapOutcomes';

interface Props {
  map: PlaceMap;
  outcome: MapOutcome | undefined;
  onPress: () => void;
}

export function OwnedMapRow({map, outcome, onPress}: Props) {
  const {t} = useTranslation();
  const hasChoice = map.memberCount > 1;
  const description = match(outcome)
    .with(undefined, () => t('account.delete.outcome.undecided'))
    .with({type: 'transfer'}, ({newOwner}) =>
      t('account.delete.outcome.transfer', {name: newOwner.displayName}),
    )
    .with({type: 'delete'}, () =>
      t(`account.delete.outcome.${hasChoice ? 'delete' : 'noMembers'}`),
    )
    .exhaustive();

  return (
    <ListRow
      leading={<MapTile map={map} />}
      title={map.title}
      subtitle={
        <Text
          variant={outcome ? 'detail' : 'label'}
          tone={outcome ? 'muted' : 'brand'}>
          {description}
        </Text>
      }
      trailing={hasChoice && <Icon icon={ChevronRight} tone="muted" />}
      onPress={hasChoice ? onPress : undefined}
    />
  );
}
