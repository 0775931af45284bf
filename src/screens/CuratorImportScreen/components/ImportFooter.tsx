import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useDiscardGuard} from '@/modals/useDiscardGuard';

import {type EventContents, findExceededLimit} from '../importPlan';
import {useDescribeContents} from '../useDescribeContents';
import {useImportAction} from '../useImportAction';

interface Props {
  eventId: string;
  currentContents: EventContents;
  newContents: EventContents;
  hasUnsavedInput: boolean;
}

export function ImportFooter({
  eventId,
  currentContents,
  newContents,
  hasUnsavedInput,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const describeContents = useDescribeContents();
  const disableDiscardGuard = useDiscardGuard(hasUnsavedInput);
  const importAction = useImportAction(eventId, () => {
    disableDiscardGuard();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const exceededLimit = findExceededLimit(currentContents, newContents);
  const isEmpty =
    newContents.facilities.length + newContents.paths.length === 0;

  return (
    <View className="gap-2 px-gutter py-3">
      {exceededLimit && (
        <Notice
          icon={TriangleAlert}
          variant="danger"
          message={t(
            `curator.import.overLimit.${exceededLimit.name}`,
            exceededLimit,
          )}
        />
      )}
      <Button
        label={
          isEmpty
            ? t('curator.import.nothing')
            : t('curator.import.confirm', {
                contents: describeContents(newContents),
              })
        }
        isDisabled={isEmpty || exceededLimit !== undefined}
        isLoading={importAction.isPending}
        onPress={() => importAction.mutate(newContents)}
      />
    </View>
  );
}
