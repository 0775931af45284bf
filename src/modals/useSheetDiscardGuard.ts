import noop from 'lodash/noop';
import {createContext, use, useEffect} from 'react';

/** Tells the surrounding sheet whether its content has unsaved input. */
export const UnsavedInputContext =
  createContext<(hasUnsavedInput: boolean) => void>(noop);

/** Asks before the user dismisses the surrounding sheet with unsaved input. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
  const setHasUnsavedInput = use(UnsavedInputContext);
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}
