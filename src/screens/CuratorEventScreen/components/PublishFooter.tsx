import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {startPackBuild, type CuratorEvent} from '@/api/curator';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useConfirm} from '@/modals/useConfirm';
import {useEventAction} from '@/screens/shared/curator/useEventAction';

interface Props {
  event: CuratorEvent;
  warningCount: number;
}

export function PublishFooter({event, warningCount}: Props) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const publish = useEventAction(['summary'], client =>
    startPackBuild(client, event.id),
  );
  const {build} = event;
  const kind = event.status === 'published' ? 'update' : 'first';

  async function confirmAndPublish() {
    const sentences: string[] = [t(`curator.publish.${kind}Message`)];
    if (warningCount > 0) {
      sentences.push(t('curator.publish.warnings', {count: warningCount}));
    }
    const isConfirmed = await confirm({
      icon: CloudUpload,
      title: t(`curator.publish.${kind}Title`, {
        title: event.title,
        version: event.version + 1,
      }),
      message: sentences.join(' '),
      confirmLabel: t('curator.publish.confirm'),
    });
    if (isConfirmed) {
      publish.mutate();
    }
  }

  if (build?.status === 'queued' || build?.status === 'running') {
    return (
      <BuildProgress
        label={t(`curator.publish.${build.status}`)}
        fraction={build.progress}
      />
    );
  }
  const hasFailed = build?.status === 'failed';
  if (!event.hasUnpublishedChanges && !hasFailed) {
    return null;
  }
  return (
    <View className="gap-2 px-gutter py-3">
      {hasFailed && (
        <Notice
          icon={TriangleAlert}
          variant="danger"
          message={t('curator.publish.failed', {reason: build.failureReason})}
        />
      )}
      <Button
        icon={CloudUpload}
        label={t(`curator.publish.${hasFailed ? 'retry' : kind}`)}
        isLoading={publish.isPending}
        onPress={confirmAndPublish}
      />
    </View>
  );
}

function BuildProgress({label, fraction}: {label: string; fraction: number}) {
  const {t} = useTranslation();
  return (
    <View className="gap-2 border-t border-border px-gutter py-4">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {label}
        </Text>
        <Text tone="muted">
          {t('curator.publish.percent', {percent: Math.round(fraction * 100)})}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Text variant="detail" tone="muted">
        {t('curator.publish.background')}
      </Text>
    </View>
  );
}
