import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {CheckRow} from '@/components/CheckRow';
import {IconTile} from '@/components/IconTile';
import {SheetHeading} from '@/modals/SheetHeading';

import type {MapOutcome, OwnedSharedMap} from '../useMapOutcomes';

interface Props extends OwnedSharedMap {
  onChoose: (outcome: MapOutcome) => void;
}

export function OutcomeChooser({map, otherMembers, outcome, onChoose}: Props) {
  const {t} = useTranslation();
  const title = t('account.delete.chooser.title', {title: map.title});
  const isDeleteChosen = outcome?.type === 'delete';
  const newOwnerId =
    outcome?.type === 'transfer' ? outcome.newOwner.userId : undefined;

  return (
    <>
      <SheetHeading
        title={title}
        message={t('account.delete.chooser.message')}
      />
      <View role="radiogroup" aria-label={title}>
        {otherMembers.map(member => {
          const {userId, displayName} = member;
          const isChosen = userId === newOwnerId;
          return (
            <CheckRow
              key={userId}
              role="radio"
              isChecked={isChosen}
              leading={<Avatar userId={userId} displayName={displayName} />}
              title={t('account.delete.chooser.transfer', {name: displayName})}
              onPress={() => onChoose({type: 'transfer', newOwner: member})}
            />
          );
        })}
        <CheckRow
          role="radio"
          isChecked={isDeleteChosen}
          leading={<IconTile icon={Trash} tone="danger" />}
          title={t('account.delete.chooser.delete')}
          titleTone="danger"
          onPress={() => onChoose({type: 'delete'})}
        />
      </View>
    </>
  );
}
