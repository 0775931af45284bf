import {act, screen} from '@testing-library/react-native';

import {advanceTime, press} from '@test/renderApp';
import {MAIN_STAGE, renderCuratorEvent} from '@test/support/curator';

const PUBLISHED = {
  status: 'published',
  version: 1,
  packSizeBytes: 1_900_000,
  hasUnpublishedChanges: false,
};
const UNREACHABLE_STAGE = {
  facilities: [MAIN_STAGE],
  warnings: [{facility: MAIN_STAGE, reason: 'noPathNearby'}],
};

async function publishEvent() {
  await press('Publish');
  await press('Publish now');
}

test('lists the essential categories that have no facility', async () => {
  await renderCuratorEvent({facilities: [{...MAIN_STAGE, category: 'toilet'}]});

  expect(await screen.findByText('First aid · Water · Exits')).toBeVisible();
});

test('opens the facility of a warning for editing', async () => {
  await renderCuratorEvent(UNREACHABLE_STAGE);

  await press(/No path within 100 m/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Main stage');
});

test('counts unreachable facilities in the publish confirmation', async () => {
  await renderCuratorEvent(UNREACHABLE_STAGE);
  await screen.findByText('No path reaches 1 facility');

  await press('Publish');

  expect(
    screen.getByText(/No walking route will reach 1 facility\./),
  ).toBeOnTheScreen();
});

test('shows the progress of the build', async () => {
  const {event} = await renderCuratorEvent();
  await publishEvent();

  event.build = {status: 'running', progress: 0.4, failureReason: ''};
  await advanceTime(1100);

  expect(
    screen.getByRole('progressbar', {name: 'Building the offline map'}),
  ).toHaveAccessibilityValue({now: 40});
});

test('announces the version when the build succeeds', async () => {
  const {event} = await renderCuratorEvent();
  await publishEvent();

  Object.assign(event, PUBLISHED, {build: {status: 'succeeded', progress: 1}});
  await advanceTime(1100);

  expect(await screen.findByText('Version 1 is published')).toBeOnTheScreen();
});

test('gives the reason for a failed build', async () => {
  const {event} = await renderCuratorEvent();
  await publishEvent();

  event.build = {
    status: 'failed',
    progress: 0,
    failureReason: 'The map has no tiles here.',
  };
  await advanceTime(1100);

  expect(
    screen.getByText('Not published. The map has no tiles here.'),
  ).toBeVisible();
});

test('offers no update while the draft equals the published version', async () => {
  await renderCuratorEvent(PUBLISHED);
  await screen.findByText('Visitors get version 1, a 1.9 MB download.');

  expect(screen.queryByRole('button', {name: /^Publish/})).toBeNull();
});

test('names the next version before an update', async () => {
  await renderCuratorEvent({...PUBLISHED, hasUnpublishedChanges: true});

  await press('Publish update');

  expect(
    screen.getByRole('heading', {name: 'Publish version 2?'}),
  ).toBeOnTheScreen();
});

test('withdraws a published event after a confirmation', async () => {
  await renderCuratorEvent(PUBLISHED);

  await press('More actions');
  await press(/^Withdraw/);
  await press('Withdraw');

  expect(
    screen.getByText('Visitors can no longer download this map.'),
  ).toBeVisible();
});

test('returns to the list after deleting a draft', async () => {
  await renderCuratorEvent();

  await press('More actions');
  await press(/^Delete event/);
  await press('Delete event');

  expect(screen.getByText('No events yet')).toBeVisible();
});

test('says that another curator has deleted the event', async () => {
  const {events} = await renderCuratorEvent();
  await screen.findByRole('button', {name: 'Publish'});
  events.pop();

  await publishEvent();

  expect(await screen.findByText('This event has been deleted')).toBeVisible();
});

test('says that changes need a connection while offline', async () => {
  const {services} = await renderCuratorEvent();
  await screen.findByRole('button', {name: 'Publish'});

  await act(async () => services.network.setOnline(false));

  expect(
    screen.getByText('No connection. Changes need a signal.'),
  ).toBeVisible();
});
