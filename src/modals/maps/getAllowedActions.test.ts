import {buildMap} from '@test/factories';

import {getAllowedActions} from './getAllowedActions';

test('a member can leave a map but not manage it', () => {
  const map = buildMap({kind: 'shared', role: 'member', memberCount: 2});

  expect(getAllowedActions(map)).toEqual([
    'showOnMap',
    'members',
    'shareLink',
    'import',
    'export',
    'leave',
  ]);
});

test('the owner cannot leave', () => {
  expect(getAllowedActions(buildMap({kind: 'shared'}))).not.toContain('leave');
});

test('a guide takes no invites', () => {
  expect(getAllowedActions(buildMap({kind: 'publicGuide'}))).not.toContain(
    'invite',
  );
});

test('a link can be reset only once it exists', () => {
  expect(getAllowedActions(buildMap({shareSlug: null}))).not.toContain(
    'resetLink',
  );
  expect(getAllowedActions(buildMap({shareSlug: 'abc'}))).toContain(
    'resetLink',
  );
});
