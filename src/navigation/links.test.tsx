import {screen} from '@testing-library/react-native';

import {createFakeServices} from '@test/fakes/createFakeServices';
import {fakeMap} from '@test/fakes/FakeMapView';
import {fillField, openLink, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

const SQUARE_LINK = 'https://squarely.test/s/river.lantern.27.XU093';

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

async function renderWithLink(url: string) {
  await openLink(await renderApp({server, account: server.addUser()}), url);
}

test.each([SQUARE_LINK, 'squarely://s/river.lantern.27.XU093'])(
  'opens the square of %s',
  async url => {
    await renderWithLink(url);

    expect(screen.getByText('river · lantern · 27')).toBeVisible();
  },
);

test('shows the name in the fragment of a square link', async () => {
  await renderWithLink(`${SQUARE_LINK}#Back%20door`);

  expect(screen.getByText('Back door')).toBeVisible();
});

test('says when a link is cut short', async () => {
  await renderWithLink('https://squarely.test/s/river.lant');

  expect(screen.getByText(/^That link is incomplete/)).toBeOnTheScreen();
});

test('keeps a link through sign-in and a restart', async () => {
  const services = createFakeServices();
  services.incomingLinks.initialUrl = SQUARE_LINK;
  await renderApp({server, services});
  screen.unmount();
  services.incomingLinks.initialUrl = null;

  await renderApp({server, services, account: server.addUser()});

  expect(await screen.findByText('river · lantern · 27')).toBeVisible();
});

describe('a square link over a form with typed text', () => {
  beforeEach(async () => {
    const services = await renderApp({
      server,
      account: server.addUser(),
    });
    fakeMap.pressGround({lat: 60.17495, lon: 24.94612});
    await press('Save');
    await fillField('Name', 'Yard door');
    await openLink(services, SQUARE_LINK);
  });

  test('leaves the text when the user keeps editing', async () => {
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yard door');
  });

  test('opens when the user discards the text', async () => {
    await press('Discard');

    expect(screen.getByText('river · lantern · 27')).toBeVisible();
  });
});
