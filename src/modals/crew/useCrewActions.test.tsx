import {screen} from '@testing-library/react-native';

import {press} from '@test/renderApp';
import {
  createCrew,
  listMaps,
  renderMapDetail,
  type Crew,
} from '@test/support/crew';

let crew: Crew;

beforeEach(() => {
  crew = createCrew();
});

describe('invite', () => {
  beforeEach(async () => {
    crew.server.addMap(crew.owner, {title: 'Picnics'});
    await renderMapDetail(crew, crew.owner, 'Picnics');
    await press('Invite');
  });

  test('keeps a personal map personal when the confirmation is cancelled', async () => {
    await press('Cancel');

    expect(listMaps(crew, crew.owner)).toContain('Picnics: personal');
  });

  test('makes a personal map shared after the confirmation', async () => {
    await press('Make it a shared map');

    expect(listMaps(crew, crew.owner)).toContain('Picnics: shared');
  });
});

describe('leave', () => {
  beforeEach(async () => {
    const {server, map, member} = crew;
    server.addPlace(map, {visibility: 'crew'});
    server.addPlace(map, {ownerId: member.id, visibility: 'crew'});
    server.addPlace(map, {ownerId: member.id, visibility: 'private'});
    await renderMapDetail(crew, member);
    await press('More actions');
    await press('Leave map');
  });

  test('counts only the places that the user owns', () => {
    expect(
      screen.getByText(/^Your 2 places move to a private map/),
    ).toBeVisible();
  });

  test('replaces the shared map with a personal one', async () => {
    await press('Leave map');

    expect(listMaps(crew, crew.member)).toEqual(['Festival crew: personal']);
  });

  test('reports that it needs a connection', async () => {
    crew.server.setReachable(false);

    await press('Leave map');

    expect(screen.getByText(/This needs a signal/)).toBeOnTheScreen();
  });
});

describe('deleteSharedMap', () => {
  beforeEach(async () => {
    crew.server.addPlace(crew.map);
    await renderMapDetail(crew, crew.owner);
    await press('More actions');
    await press('Delete map');
  });

  test('says where the places of every member go', () => {
    expect(
      screen.getByText(
        /^Your 1 place moves .* The other person keeps their places/,
      ),
    ).toBeVisible();
  });

  test('returns the places of the owner in a personal map', async () => {
    await press('Delete map');

    expect(listMaps(crew, crew.owner)).toEqual(['Festival crew: personal']);
  });
});
