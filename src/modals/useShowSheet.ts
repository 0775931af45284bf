import {useSetAtom, useStore} from 'jotai';
import {useCallback, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {openSheetsAtom} from '@/atoms/sheets';

type ShowSheet = <Result = void>(
  label: string,
  renderContent: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

/**
 * Returns a function that opens a bottom sheet. Its promise resolves with the
 * argument of `close`, or with undefined when the user dismisses the sheet.
 */
export function useShowSheet(): ShowSheet {
  const atomStore = useStore();
  const setOpenSheets = useSetAtom(openSheetsAtom);
  return useCallback<ShowSheet>(
    (label, renderContent) =>
      new Promise(resolve => {
        // A double tap asks for the same sheet twice.
        if (atomStore.get(openSheetsAtom).at(-1)?.label === label) {
          resolve(undefined);
          return;
        }
        const id = createUuid();
        const close: Parameters<typeof renderContent>[0] = result => {
          setOpenSheets(sheets => sheets.filter(sheet => sheet.id !== id));
          resolve(result);
        };
        const content = renderContent(close);
        Keyboard.dismiss();
        setOpenSheets(sheets => [
          ...sheets,
          {id, label, content, dismiss: () => close()},
        ]);
      }),
    [atomStore, setOpenSheets],
  );
}
