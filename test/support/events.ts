import {createFakeServices} from '../fakes/createFakeServices';
import {renderApp} from '../renderApp';
import {installPack, type PackSeed} from './packs';
import {InMemoryServer} from '../server/InMemoryServer';
import {EventCatalog} from '../server/routes/events';

/** Renders the app signed in, with each of `installed` published and on the device. */
export async function renderWithEvents(installed: PackSeed[] = []) {
  const server = new InMemoryServer();
  const account = server.addUser();
  const catalog = new EventCatalog();
  const services = createFakeServices();
  server.addRoutes(catalog.routes);
  services.fileSystem.downloadHandler = catalog.handleDownload;
  for (const seed of installed) {
    catalog.publishEvent(seed);
    await installPack(services, seed);
  }
  await renderApp({server, account, services});
  return {server, account, catalog, services};
}
