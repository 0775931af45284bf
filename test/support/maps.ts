import {press} from '../renderApp';
import {InMemoryServer} from '../server/InMemoryServer';

/** An account with two maps: Deliveries, which is active, and Corners. */
export function seedTwoMaps() {
  const server = new InMemoryServer();
  const account = server.addUser();
  return {
    server,
    account,
    deliveries: server.addMap(account, {title: 'Deliveries', colour: 'orange'}),
    corners: server.addMap(account, {title: 'Corners', colour: 'blue'}),
  };
}

/** An account with `mapCount` maps, titled "Round 1" and up. */
export function seedNumberedMaps(mapCount: number) {
  const server = new InMemoryServer();
  const account = server.addUser();
  for (let number = 1; number <= mapCount; number++) {
    server.addMap(account, {title: `Round ${number}`});
  }
  return {server, account};
}

export async function openSwitcher() {
  await press(/switch map$/);
}

export async function openMapList() {
  await openSwitcher();
  await press('All maps');
}

export async function openMapDetail(title: string) {
  await openSwitcher();
  await press(`Places in ${title}`);
}
