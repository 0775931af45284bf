import {useIsFocused} from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useBackButton} from '@/hooks/useBackButton';

import type {RouteStartState} from '../useRouteStart';
import {RouteHeading} from './RouteHeading';

interface Props {
  startState: RouteStartState;
  /** Omitted when there is no facility or place to list. */
  onList?: () => void;
}

export function StartChooser({startState, onList}: Props) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const {start, canLocate, isLocating, startAtDevice} = startState;
  const keepStart = () => startState.setIsChanging(false);
  useAnnouncement(t('route.choose.title'));
  useBackButton(keepStart, start !== null && isFocused);

  return (
    <>
      <RouteHeading onCancel={start ? keepStart : undefined}>
        <Text role="heading" variant="heading">
          {t('route.choose.title')}
        </Text>
        <Text variant="detail" tone="muted">
          {t('route.choose.hint')}
        </Text>
      </RouteHeading>
      {(canLocate || onList) && (
        <View className="flex-row flex-wrap gap-2">
          {canLocate && (
            <Button
              icon={LocateFixed}
              variant="tinted"
              size="pill"
              label={t('route.choose.myLocation')}
              isLoading={isLocating}
              onPress={startAtDevice}
              className="grow"
            />
          )}
          {onList && (
            <Button
              icon={List}
              variant="tinted"
              size="pill"
              label={t('route.choose.list')}
              onPress={onList}
              className="grow"
            />
          )}
        </View>
      )}
    </>
  );
}
