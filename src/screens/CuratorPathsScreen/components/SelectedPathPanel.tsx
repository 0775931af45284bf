import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {PanelHeading} from '@/screens/shared/curator/components/PanelHeading';
import type {EventPath} from '@/screens/shared/curator/eventPaths';
import {useDescribePath} from '@/screens/shared/curator/useDescribePath';

import {usePathAction} from '../usePathAction';

interface Props {
  eventId: string;
  path: EventPath;
  onDismiss: () => void;
}

export function SelectedPathPanel({eventId, path, onDismiss}: Props) {
  const {t} = useTranslation();
  const describePath = useDescribePath();
  const action = usePathAction(eventId, onDismiss);
  return (
    <>
      <PanelHeading {...describePath(path)}>
        <IconButton
          icon={X}
          variant="filled"
          label={t('curator.paths.deselect')}
          onPress={onDismiss}
        />
      </PanelHeading>
      <Button
        variant={path.kind === 'closed' ? 'primary' : 'danger'}
        label={t(`curator.paths.action.${path.kind}`)}
        isLoading={action.isPending}
        onPress={() => action.mutate(path)}
        className="mt-1"
      />
    </>
  );
}
