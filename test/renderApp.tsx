import {act, fireEvent, render, screen} from '@testing-library/react-native';

import type {Account} from '@/api/types';
import {App} from '@/App';
import {SessionManager} from '@/sync';

import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import type {InMemoryServer} from './server/InMemoryServer';
import {connectThroughNetwork} from './server/transport';

const MINUTE_MS = 60_000;

interface Options {
  server: InMemoryServer;
  /** Starts signed in as this account, with its maps already on the device. */
  account?: Account;
  services?: FakeServices;
}

async function storeSession({server, account, services}: Required<Options>) {
  const manager = new SessionManager({
    ...services,
    ...connectThroughNetwork(server, services.network),
    defaultMapTitle: 'My places',
  });
  await manager.signIn(server.createCredentials(account));
  const state = manager.getState();
  if (state.status === 'signedIn') {
    await state.session.engine.syncNow();
  }
  manager.stop();
}

/** Renders the whole app against `server`. Jest's fake timers must be on. */
export async function renderApp({
  server,
  account,
  services = createFakeServices(),
}: Options): Promise<FakeServices> {
  if (account) {
    await storeSession({server, account, services});
  }
  const transport = connectThroughNetwork(server, services.network);
  render(<App services={services} transport={transport} />);
  await advanceTime();
  return services;
}

/** Advances the fake clock, and lets requests and renders finish. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jumps the clock and runs only the last minute's timers, because a ping's pulse animates every frame. */
export async function skipMinutes(minutes: number): Promise<void> {
  jest.setSystemTime(Date.now() + (minutes - 1) * MINUTE_MS);
  await advanceTime(MINUTE_MS);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

/** Both presses arrive before the next render, as on a busy phone. */
export async function pressTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', {name});
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Presses the action of the visible toast. */
export async function pressUndo() {
  fireEvent.press(screen.getByText('Undo'));
  await advanceTime();
}

export async function openLink({incomingLinks}: FakeServices, url: string) {
  act(() => incomingLinks.openUrl(url));
  await advanceTime();
}

/** The texts that match `pattern`, in tree order. */
export function getTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}
