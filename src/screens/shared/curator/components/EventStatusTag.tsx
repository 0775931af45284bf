import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {isBuildActive, type CuratorEvent} from '@/api/curator';
import {Tag} from '@/components/Tag';

const TAG_PROPS = {
  draft: {icon: Lock, variant: 'neutral'},
  published: {icon: Check, variant: 'success'},
  changed: {icon: Pencil, variant: 'tinted'},
  withdrawn: {icon: EyeOff, variant: 'neutral'},
  building: {icon: CloudUpload, variant: 'primary'},
  failed: {icon: TriangleAlert, variant: 'danger'},
} as const;

/** How the draft relates to what visitors see, regardless of any build. */
export function getPublicationStatus({
  status,
  hasUnpublishedChanges,
}: CuratorEvent) {
  return status === 'published' && hasUnpublishedChanges ? 'changed' : status;
}

export function getDisplayStatus(event: CuratorEvent): keyof typeof TAG_PROPS {
  if (isBuildActive(event)) {
    return 'building';
  }
  return event.build?.status === 'failed'
    ? 'failed'
    : getPublicationStatus(event);
}

export function EventStatusTag({event}: {event: CuratorEvent}) {
  const {t} = useTranslation();
  const status = getDisplayStatus(event);
  return <Tag label={t(`curator.status.${status}`)} {...TAG_PROPS[status]} />;
}
