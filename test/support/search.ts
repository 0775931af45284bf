import {fireEvent, screen} from '@testing-library/react-native';

import type {Account} from '@/api/types';
import {encodeSquareCode} from '@/square';

import {createFakeServices} from '../fakes/createFakeServices';
import {fakeMap} from '../fakes/FakeMapView';
import {advanceTime, fillField, press, renderApp} from '../renderApp';
import {InMemoryServer} from '../server/InMemoryServer';

export const SEARCH_LABEL = 'Street, place or square address';
const DEBOUNCE_MS = 400;

/** Renders the app on the search screen, with the records that `seed` adds. */
export async function renderSearch(
  seed?: (server: InMemoryServer, account: Account) => void,
  services = createFakeServices(),
) {
  const server = new InMemoryServer();
  const account = server.addUser();
  seed?.(server, account);
  await renderApp({server, account, services});
  await openSearch();
  return {server, account, services};
}

export function openSearch(): Promise<void> {
  return press(/^Search (for a street|this event)/);
}

/** Enters `text` and waits for the server's results. */
export async function searchText(text: string): Promise<void> {
  await fillField(SEARCH_LABEL, text);
  await advanceTime(DEBOUNCE_MS);
  await advanceTime();
}

export async function pressSearchKey(): Promise<void> {
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
  await advanceTime();
}

export function getHeadings(): string[] {
  return screen.queryAllByRole('heading').map(({props}) => props.children);
}

export function getSelectedSquareCode(): string | undefined {
  const [square] = fakeMap.getFeatures('selection');
  return square && encodeSquareCode({row: square.row, column: square.column});
}
