import CloudOff from 'lucide-react-native/icons/cloud-off';
import Upload from 'lucide-react-native/icons/upload';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {NavigationRow} from '@/components/NavigationRow';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SectionHeading} from '@/components/SectionHeading';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLocalStore} from '@/hooks/useLocalStore';
import {useExport} from '@/modals/export/useExport';
import {useShowSheet} from '@/modals/useShowSheet';

import {Consequences} from './components/Consequences';
import {OutcomeChooser} from './components/OutcomeChooser';
import {OwnedMapRow} from './components/OwnedMapRow';
import {useDeleteAccount} from './useDeleteAccount';
import {
  useMapOutcomes,
  type MapOutcome,
  type OwnedSharedMap,
} from './useMapOutcomes';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  // Before the first pull, the list of owned maps may be incomplete.
  const hasPulled = useLocalStore(store => store.hasPulled());
  const showSheet = useShowSheet();
  const {exportAccountData} = useExport();
  const {ownedMaps, setOutcome} = useMapOutcomes();
  const {confirmDeletion, isDeleting} = useDeleteAccount();
  const undecidedMap = ownedMaps.find(({outcome}) => outcome === undefined);

  async function chooseOutcome(ownedMap: OwnedSharedMap) {
    const outcome = await showSheet<MapOutcome>(ownedMap.map.title, close => (
      <OutcomeChooser {...ownedMap} onChoose={close} />
    ));
    if (outcome) {
      setOutcome(ownedMap.map.id, outcome);
    }
  }

  const footer =
    isOnline && hasPulled ? (
      <Button
        variant="danger"
        label={t('account.delete.action')}
        isLoading={isDeleting}
        onPress={() =>
          undecidedMap
            ? chooseOutcome(undecidedMap)
            : confirmDeletion(ownedMaps)
        }
      />
    ) : (
      <Notice
        variant="warning"
        icon={CloudOff}
        message={t('account.delete.offline')}
      />
    );

  return (
    <ScreenFrame footer={footer}>
      <ScreenTitle
        title={t('settings.deleteAccount')}
        subtitle={t('account.delete.introduction')}
      />
      <NavigationRow
        icon={Upload}
        title={t('account.delete.export.title')}
        subtitle={t('account.delete.export.message')}
        onPress={exportAccountData}
      />
      {ownedMaps.length > 0 && (
        <SectionHeading title={t('account.delete.ownedMaps')} />
      )}
      {ownedMaps.map(ownedMap => (
        <OwnedMapRow
          key={ownedMap.map.id}
          map={ownedMap.map}
          outcome={ownedMap.outcome}
          onPress={() => chooseOutcome(ownedMap)}
        />
      ))}
      <Consequences />
    </ScreenFrame>
  );
}
