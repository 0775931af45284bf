import {InMemoryServer} from './InMemoryServer';
import {TestDevice} from './TestDevice';

/** A synced device whose user owns the map "Deliveries" with the place "Gate". */
export async function setUpDevice() {
  const server = new InMemoryServer();
  const user = server.addUser();
  const map = server.addMap(user, {title: 'Deliveries'});
  const place = server.addPlace(map, {name: 'Gate'});
  const startDevice = () =>
    TestDevice.start(server, server.createCredentials(user));
  return {server, user, map, place, startDevice, device: await startDevice()};
}

/** The synced devices of the owner and a member of the shared map "Crew". */
export async function setUpCrew() {
  const server = new InMemoryServer();
  const owner = server.addUser({displayName: 'Aino'});
  const member = server.addUser({displayName: 'Mika'});
  const map = server.addMap(owner, {title: 'Crew'});
  server.addMember(map, member);
  const ownerDevice = await TestDevice.start(
    server,
    server.createCredentials(owner),
  );
  const memberDevice = await TestDevice.start(
    server,
    server.createCredentials(member),
  );
  return {server, owner, member, map, ownerDevice, memberDevice};
}

/** Under fake timers, runs everything that does not wait for a timer. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}
