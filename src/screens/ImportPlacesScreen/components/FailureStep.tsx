import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Tag} from '@/components/Tag';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useFileErrorMessage} from '@/hooks/useFileErrorMessage';

import {ImportFrame} from './ImportFrame';

interface Props {
  /** Undefined when the picker itself failed. */
  fileName?: string;
  error: unknown;
  onPickFile: () => void;
}

export function FailureStep({fileName, error, onPickFile}: Props) {
  const {t} = useTranslation();
  const getErrorMessage = useFileErrorMessage();
  useAnnouncement(t('files.errorTitle'));
  return (
    <ImportFrame
      footer={
        <Button label={t('files.chooseAnotherFile')} onPress={onPickFile} />
      }>
      <View role="alert" className="grow">
        <EmptyState
          icon={FileX}
          title={t('files.errorTitle')}
          message={getErrorMessage(error)}>
          {fileName !== undefined && (
            <View className="mt-2 max-w-full">
              <Tag icon={FileText} label={fileName} />
            </View>
          )}
        </EmptyState>
      </View>
    </ImportFrame>
  );
}
