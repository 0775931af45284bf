import {atom} from 'jotai';
import type {ReactNode} from 'react';

export interface OpenSheet {
  id: string;
  label: string;
  content: ReactNode;
  dismiss: () => void;
}

/** Ordered from the bottom sheet to the top one. */
export const openSheetsAtom = atom<OpenSheet[]>([]);

export const hasOpenSheetAtom = atom(get => get(openSheetsAtom).length > 0);
