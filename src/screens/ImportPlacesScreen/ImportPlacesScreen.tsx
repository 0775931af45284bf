import type {ScreenProps} from '@/types/navigation';

import {FailureStep} from './components/FailureStep';
import {IntroStep} from './components/IntroStep';
import {ParsedFileSteps} from './components/ParsedFileSteps';
import {ReadingStep} from './components/ReadingStep';
import {usePickedFile} from './usePickedFile';

export function ImportPlacesScreen({route}: ScreenProps<'ImportPlaces'>) {
  const {state, pickFile} = usePickedFile();

  switch (state.status) {
    case 'idle':
      return <IntroStep onPickFile={pickFile} />;
    case 'reading':
      return <ReadingStep fileName={state.fileName} />;
    case 'failed':
      return (
        <FailureStep
          fileName={state.fileName}
          error={state.error}
          onPickFile={pickFile}
        />
      );
    case 'parsed':
      return (
        <ParsedFileSteps
          fileName={state.fileName}
          file={state.file}
          initialMapId={route.params.mapId}
          onPickFile={pickFile}
        />
      );
  }
}
