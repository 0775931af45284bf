import {screen} from '@testing-library/react-native';

import {fillField, press} from '@test/renderApp';
import {HttpError} from '@test/server/http';
import {renderCuratorEvent, renderCuratorEvents} from '@test/support/curator';

const IMAGE = {
  previewUri: 'file:///cover.jpg',
  sizeBytes: 1000,
  appendToForm: (form, fieldName) => form.append(fieldName, 'image bytes'),
};

async function openDetails(fields = {}) {
  const context = await renderCuratorEvent(fields);
  await press('Details');
  return context;
}

async function fillNewEvent() {
  const context = await renderCuratorEvents();
  await press('New event');
  await fillField('Title', ' Harbour Days ');
  await press(/^Area/);
  await press('Use this area');
  return context;
}

async function chooseHour(fieldLabel: RegExp, hour: string) {
  await press(fieldLabel);
  await press(`Hour ${hour}`, 'radio');
  await press(`Set to ${hour}:00`);
}

/** A toast is an alert too, and comes after the form. */
function getFieldError() {
  return screen.getAllByRole('alert')[0];
}

test('opens the overview of a new draft', async () => {
  await fillNewEvent();

  await press('Create draft');

  expect(
    await screen.findByRole('heading', {name: 'Harbour Days'}),
  ).toBeVisible();
});

test('keeps one event, with the latest title, when a creation is retried', async () => {
  const {server, events} = await fillNewEvent();
  server.faults.loseNextReply('POST /curator/events');
  await press('Create draft');

  await fillField('Title', 'Harbour Nights');
  await press('Create draft');

  expect(events.map(event => event.title)).toEqual(['Harbour Nights']);
});

test('requires a title and an area', async () => {
  await renderCuratorEvents();
  await press('New event');

  await press('Create draft');

  expect(screen.getByText('Give the event a title.')).toBeVisible();
  expect(screen.getByText('Frame the event’s area on the map.')).toBeVisible();
});

test('sends only the fields that changed', async () => {
  const {server} = await openDetails();

  await fillField('Title', 'Noon Garden');
  await press('Save changes');

  expect(server.getRequests('PATCH /curator/events/:id')[0].body).toEqual({
    title: 'Noon Garden',
  });
});

test('reads a chosen date and time in the time zone of the event', async () => {
  const {event} = await openDetails();

  await press('Start date: Fri 4 Jun 2027');
  await press('Saturday 5 June 2027');
  await chooseHour(/^Start time/, '09');
  await press('Save changes');

  expect(event.startsAt).toBe('2027-06-05T06:00:00.000Z');
});

test('moves the end date when the start date passes it', async () => {
  await openDetails();

  await press(/^Start date/);
  await press('Next month');
  await press('Friday 9 July 2027');

  expect(
    screen.getByRole('button', {name: 'End date: Fri 9 Jul 2027'}),
  ).toBeVisible();
});

test('keeps the wall-clock time when the time zone changes', async () => {
  const {event} = await openDetails();

  await press(/^Time zone/);
  await fillField('City, country or time zone', 'mumbai');
  await press(/Kolkata/, 'radio');
  await press('Save changes');

  expect(event).toMatchObject({
    timeZone: 'Asia/Kolkata',
    startsAt: '2027-06-04T10:30:00.000Z',
  });
});

test('refuses an end that is not after the start', async () => {
  await openDetails({endsAt: '2027-06-04T20:00:00Z'});

  await chooseHour(/^End time/, '16');
  await press('Save changes');

  expect(getFieldError()).toHaveTextContent(
    'The event must end after it starts.',
  );
});

test('refuses a time that daylight saving skips', async () => {
  await openDetails({startsAt: '2027-03-28T10:00:00Z'});

  await chooseHour(/^Start time/, '03');
  await press('Save changes');

  expect(getFieldError()).toHaveTextContent(/^The clocks go forward then/);
});

test('asks before discarding a changed time', async () => {
  await openDetails();
  await chooseHour(/^Start time/, '09');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('replaces the cover', async () => {
  const {event, services} = await openDetails({
    coverUrl: 'https://squarely.test/old.jpg',
  });
  services.documentPicker.image = IMAGE;

  await press('Replace cover');
  await press('Save changes');

  expect(event.coverUrl).toBe('https://squarely.test/media/uploaded.jpg');
});

test('removes the cover', async () => {
  const {event} = await openDetails({
    coverUrl: 'https://squarely.test/old.jpg',
  });

  await press('Remove cover');
  await press('Save changes');

  expect(event.coverUrl).toBeNull();
});

test('refuses a picture over the size limit before any upload', async () => {
  const {services} = await openDetails();
  services.documentPicker.image = {...IMAGE, sizeBytes: 15_000_001};

  await press('Add a cover picture');

  expect(getFieldError()).toHaveTextContent('Choose a picture under 15 MB.');
});

test('shows why the server refused a picture', async () => {
  const {server, services} = await openDetails();
  services.documentPicker.image = IMAGE;
  server.addRoutes({
    'PUT /curator/events/:id/cover': () =>
      new HttpError(400, 'invalid_request', {
        file: ['That picture could not be read.'],
      }),
  });

  await press('Add a cover picture');
  await press('Save changes');

  expect(getFieldError()).toHaveTextContent('That picture could not be read.');
});
