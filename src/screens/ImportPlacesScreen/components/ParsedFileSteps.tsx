import type {ParsedPlaceFile} from '@/placeFiles';
import {useFoundSquares} from '@/screens/shared/fileImport/useFoundSquares';

import {useImport} from '../useImport';
import {PreviewStep} from './PreviewStep';
import {ResultStep} from './ResultStep';

interface Props {
  fileName: string;
  file: ParsedPlaceFile;
  initialMapId: string | undefined;
  onPickFile: () => void;
}

/** Holds the found squares above both steps, so that Undo returns to a preview that still has them. */
export function ParsedFileSteps(props: Props) {
  const {foundSquares, findRow} = useFoundSquares(props.file);
  const {savedPlaces, importPlaces, undoImport} = useImport();

  return savedPlaces.length > 0 ? (
    <ResultStep places={savedPlaces} onUndo={undoImport} />
  ) : (
    <PreviewStep
      {...props}
      foundSquares={foundSquares}
      onFindRow={findRow}
      onImport={importPlaces}
    />
  );
}
