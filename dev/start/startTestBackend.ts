import {Backend} from './Backend';
import {createBackendConfig} from './backendConfig';

/** Starts a backend on a new database that holds the sample map data and no account. */
export async function startTestBackend(portOffset: number): Promise<Backend> {
  const backend = new Backend(
    createBackendConfig(portOffset, `_test_${portOffset}`),
  );
  try {
    await backend.checkPrerequisites();
    await backend.deleteData();
    await backend.start();
  } catch (error) {
    await backend.stop();
    throw error;
  }
  return backend;
}
