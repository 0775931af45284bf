import type {LucideIcon} from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceMap} from '@/api/types';
import {Icon} from '@/components/Icon';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useAccount} from '@/hooks/useSession';
import {getSharedVisibility} from '@/sync';

import type {PlaceSelection} from '../usePlaceSelection';
import {useSelectionActions} from '../useSelectionActions';

interface Props {
  map: PlaceMap;
  selection: PlaceSelection;
}

export function SelectionActions({map, selection}: Props) {
  const {selectedPlaces, selectPlaces} = selection;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const {transferSelected, chooseVisibility, deleteSelected} =
    useSelectionActions(map, selection);
  const sharedVisibility = getSharedVisibility(map);
  const ownPlaces = selectedPlaces.filter(
    ({ownerId}) => ownerId === account.id,
  );
  const readOnlyCount = selectedPlaces.length - ownPlaces.length;
  const canEdit = ownPlaces.length > 0 && readOnlyCount === 0;
  const selectOwnAction = {
    label: t('maps.selection.keepOwn'),
    onPress: () => selectPlaces(ownPlaces),
  };

  return (
    <View
      className="border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {readOnlyCount > 0 && (
        <Notice
          className="mx-3 mt-3"
          message={t('maps.selection.copyOnly', {count: readOnlyCount})}
          action={ownPlaces.length > 0 ? selectOwnAction : undefined}
        />
      )}
      <View className="flex-row px-1">
        <ActionButton
          icon={FolderInput}
          label={t('maps.selection.move.label')}
          isDisabled={!canEdit}
          onPress={() => transferSelected('move')}
        />
        <ActionButton
          icon={Copy}
          label={t('maps.selection.copy.label')}
          isDisabled={selectedPlaces.length === 0}
          onPress={() => transferSelected('copy')}
        />
        {sharedVisibility && (
          <ActionButton
            icon={Eye}
            label={t('maps.selection.visibility.label')}
            isDisabled={!canEdit}
            onPress={() => chooseVisibility(['private', sharedVisibility])}
          />
        )}
        <ActionButton
          icon={Trash}
          tone="danger"
          label={t('common.delete')}
          isDisabled={!canEdit}
          onPress={deleteSelected}
        />
      </View>
    </View>
  );
}

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  tone?: 'brand' | 'danger';
  isDisabled: boolean;
  onPress: () => void;
}

function ActionButton({
  icon,
  label,
  tone = 'brand',
  isDisabled,
  onPress,
}: ActionButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-center gap-1 py-2">
      <Icon icon={icon} tone={tone} size={22} />
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}
