import {act, screen} from '@testing-library/react-native';

import type {Account} from '@/api/types';
import {decodeSquareCode} from '@/square';
import {buildPosition} from '@test/factories';
import {openLink, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {addGuide, GUIDE_LINK} from '@test/support/guides';
import {openMapDetail} from '@test/support/maps';

const SQUARE_LINK = 'https://squarely.test/s/river.lantern.27.XU093';
const POSITION = buildPosition(decodeSquareCode('river.lantern.27.XU093')!);

let server: InMemoryServer;
let account: Account;

beforeEach(() => {
  server = new InMemoryServer();
  account = server.addUser();
});

describe('a square', () => {
  test('gets its link with no connection', async () => {
    const services = await renderApp({server, account});
    act(() => services.network.setOnline(false));
    await openLink(services, SQUARE_LINK);

    await press('Share');
    await press('Copy link');

    expect(services.clipboard.text).toBe(SQUARE_LINK);
  });

  test('suggests copying when the share sheet fails', async () => {
    const services = await renderApp({server, account});
    services.share.shareText = () => Promise.reject(new Error('No activity'));
    await openLink(services, SQUARE_LINK);

    await press('Share');
    await press('Share with another app');

    expect(screen.getByText(/Copy the link instead/)).toBeOnTheScreen();
  });
});

describe('a place', () => {
  test.each(['private', 'crew'] as const)(
    'that is %s is shared as a named square, without its note',
    async visibility => {
      const map = server.addMap(account, {kind: 'shared', shareSlug: 'crew'});
      const fields = {name: 'Back door', note: 'Code 1234', visibility};
      server.addPlace(map, {...fields, ...POSITION});
      const {share} = await renderApp({server, account});

      await press(/Back door/);
      await press('Share');
      await press('Share with another app');

      expect(share.texts).toEqual([
        `Back door\nriver.lantern.27.XU093\n60.144022, 23.656445\n${SQUARE_LINK}#Back%20door`,
      ]);
    },
  );

  test('that is public is shared by its guide link', async () => {
    const {palmHouse} = addGuide(server, account);
    const {clipboard} = await renderApp({server, account});

    await press(/Palm house/);
    await press('Share');
    await press('Copy link');

    expect(clipboard.text).toBe(`${GUIDE_LINK}/${palmHouse.id}`);
  });

  test('that was made public offline is shared as a named square', async () => {
    const map = server.addMap(account, {kind: 'publicGuide', shareSlug: 'a'});
    server.addPlace(map, {name: 'Back door', ...POSITION});
    const {clipboard, network} = await renderApp({server, account});
    act(() => network.setOnline(false));

    await press(/Back door/);
    await press('Public', 'radio');
    await press('Share');
    await press('Copy link');

    expect(clipboard.text).toBe(`${SQUARE_LINK}#Back%20door`);
  });
});

describe('a map', () => {
  async function shareMap(title = 'Festival') {
    const services = await renderApp({server, account});
    await openMapDetail(title);
    await press('Share link');
    return services;
  }

  function addSharedMap() {
    return server.addMap(account, {title: 'Festival', kind: 'shared'});
  }

  function joinMap(shareSlug: string | null) {
    const map = server.addMap(server.addUser(), {title: 'Festival', shareSlug});
    server.addMember(map, account);
  }

  test('that is a guide shows its link at once', async () => {
    addGuide(server, account);

    await shareMap('Quiet corners');

    expect(screen.getByText(GUIDE_LINK)).toBeVisible();
  });

  test('that is not a guide warns before any link exists', async () => {
    const map = addSharedMap();

    await shareMap();

    expect(screen.getByText('This link will show no places')).toBeVisible();
    expect(map.shareSlug).toBeNull();
  });

  test('gets a link when its owner shares it anyway', async () => {
    const map = addSharedMap();
    const {clipboard} = await shareMap();

    await press('Share the link anyway');
    await press('Copy link');

    expect(clipboard.text).toBe(`https://squarely.test/m/${map.shareSlug}`);
  });

  test('needs a connection to get its first link', async () => {
    addSharedMap();
    const {network} = await shareMap();
    act(() => network.setOnline(false));

    await press('Share the link anyway');

    expect(screen.getByText(/This needs a signal/)).toBeOnTheScreen();
  });

  test('can be published from the warning', async () => {
    server.addPlace(addSharedMap());
    await shareMap();

    await press(/^Publish as a guide/);

    expect(screen.getByText('Tick the places to show')).toBeVisible();
  });

  test('can take an invite from the warning', async () => {
    addSharedMap();
    await shareMap();

    await press(/^Invite people/);

    expect(screen.getByRole('heading', {name: 'Invite friends'})).toBeVisible();
  });

  test('tells a member that only the owner can make its link', async () => {
    joinMap(null);

    await shareMap();

    expect(screen.getByText(/^Only the owner can make/)).toBeVisible();
    expect(screen.queryByText('Share the link anyway')).toBeNull();
  });

  test('lets a member pass on the link that the owner made', async () => {
    joinMap('crew');
    await shareMap();

    await press('Share the link anyway');

    expect(screen.getByText('https://squarely.test/m/crew')).toBeVisible();
  });
});
