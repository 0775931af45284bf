import {useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {type ParsedPlaceFile, readPickedFile} from '@/placeFiles';

type PickedFileState =
  | {status: 'idle'}
  | {status: 'reading'; fileName: string}
  | {status: 'failed'; fileName?: string; error: unknown}
  | {status: 'parsed'; fileName: string; file: ParsedPlaceFile};

export function usePickedFile() {
  const {documentPicker} = useServices();
  const [state, setState] = useState<PickedFileState>({status: 'idle'});

  /** Cancelling the picker keeps the current state. */
  async function pickFile() {
    let fileName: string | undefined;
    try {
      const pickedFile = await documentPicker.pickFile();
      if (pickedFile) {
        fileName = pickedFile.fileName;
        setState({status: 'reading', fileName});
        const file = await readPickedFile(pickedFile);
        setState({status: 'parsed', fileName, file});
      }
    } catch (error) {
      setState({status: 'failed', fileName, error});
    }
  }

  return {state, pickFile};
}
