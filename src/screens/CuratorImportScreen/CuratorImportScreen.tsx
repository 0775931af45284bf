import {useMutation} from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';

import type {CuratorEvent} from '@/api/curator';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useFileErrorMessage} from '@/hooks/useFileErrorMessage';
import {useServices} from '@/hooks/useServices';
import {readPickedFile} from '@/placeFiles';
import {EventLoader} from '@/screens/shared/curator/components/EventLoader';
import {QueryPlaceholder} from '@/screens/shared/curator/components/QueryStates';
import {useFacilities, usePaths} from '@/screens/shared/curator/queries';
import type {ScreenProps} from '@/types/navigation';

import {ImportPreview} from './components/ImportPreview';
import {buildImportPlan, type EventContents} from './importPlan';

export function CuratorImportScreen({route}: ScreenProps<'CuratorImport'>) {
  const {eventId} = route.params;
  const facilitiesQuery = useFacilities(eventId);
  const pathsQuery = usePaths(eventId);
  const facilities = facilitiesQuery.data;
  const paths = pathsQuery.data?.filter(path => path.kind === 'drawn');

  return (
    <EventLoader eventId={eventId}>
      {event =>
        facilities && paths ? (
          <FileImport event={event} currentContents={{facilities, paths}} />
        ) : (
          <ScreenFrame>
            <QueryPlaceholder
              query={facilities ? pathsQuery : facilitiesQuery}
            />
          </ScreenFrame>
        )
      }
    </EventLoader>
  );
}

interface FileImportProps {
  event: CuratorEvent;
  currentContents: EventContents;
}

function FileImport({event, currentContents}: FileImportProps) {
  const {t} = useTranslation();
  const {documentPicker} = useServices();
  const getFileErrorMessage = useFileErrorMessage();
  const {
    data,
    error,
    isPending,
    mutate: chooseFile,
  } = useMutation({
    mutationFn: async () => {
      const pickedFile = await documentPicker.pickFile();
      if (!pickedFile) {
        return null;
      }
      const file = await readPickedFile(pickedFile);
      return {
        fileName: pickedFile.fileName,
        plan: buildImportPlan(file, currentContents),
      };
    },
  });

  if (data) {
    return (
      <ImportPreview
        event={event}
        currentContents={currentContents}
        {...data}
      />
    );
  }
  return (
    <ScreenFrame
      title={t('curator.import.title')}
      footer={
        <Button
          label={t(error ? 'files.chooseAnotherFile' : 'files.chooseFile')}
          isLoading={isPending}
          onPress={chooseFile}
        />
      }>
      {error ? (
        <EmptyState
          icon={FileX}
          title={t('files.errorTitle')}
          message={getFileErrorMessage(error)}
        />
      ) : (
        <EmptyState
          icon={FileDown}
          title={t('curator.import.introTitle')}
          message={t('curator.import.introMessage')}
        />
      )}
    </ScreenFrame>
  );
}
