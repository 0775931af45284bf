import {screen} from '@testing-library/react-native';

import {press} from '@test/renderApp';
import {renderWithEvents} from '@test/support/events';

beforeEach(async () => {
  await renderWithEvents([
    {tileBytes: 1_300_000},
    {id: 'event-2', title: 'Winter Market', tileBytes: 400_000},
  ]);
  await press('Settings');
});

test('shows the storage used by each event and in total', () => {
  expect(screen.getByText('1.3 MB · Works offline')).toBeOnTheScreen();
  expect(screen.getByText('0.4 MB · Works offline')).toBeOnTheScreen();
  expect(screen.getByText('1.7 MB used')).toBeOnTheScreen();
});

test('frees the storage of a removed event', async () => {
  await press('Remove Midnight Garden');
  await press('Remove');

  expect(screen.getByText('0.4 MB used')).toBeOnTheScreen();
});
