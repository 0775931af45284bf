import {buildMap} from '@test/factories';

import {getAllowedActions} from './getAllowedActions';

test('a member can leave a map but not manage it', () => {
  const map = buildMap({kind: 'shared', role: 'member', memberCount: 2});

  expect(getAllowedActions(map)).toEqual([
    'showOnMap',
    'members',
    'import',
    'export',
    'leave',
  ]);
});

test('a member can share a link that the owner has made', () => {
  const map = buildMap({kind: 'shared', role: 'member', shareSlug: 'abc'});

  expect(getAllowedActions(map)).toContain('shareLink');
});

test('the owner cannot leave', () => {
  expect(getAllowedActions(buildMap({kind: 'shared'}))).not.toContain('leave');
});

test('a guide takes no invites', () => {
  expect(getAllowedActions(buildMap({kind: 'publicGuide'}))).not.toContain(
    'invite',
  );
});

test('a map with other members cannot become a guide', () => {
  const map = buildMap({kind: 'shared', memberCount: 2});

  expect(getAllowedActions(map)).not.toContain('publish');
});

test('a shared map that nobody has joined can become a guide', () => {
  const map = buildMap({kind: 'shared', memberCount: 1});

  expect(getAllowedActions(map)).toContain('publish');
});
