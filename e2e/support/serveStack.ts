import {once} from 'node:events';

import {E2E_PORT_OFFSET, E2E_PORTS} from './stack';
import {startTestBackend} from '../../dev/start/startTestBackend';

async function main(): Promise<void> {
  const backend = await startTestBackend(E2E_PORT_OFFSET);
  try {
    await backend.buildViewer();
    backend.processes.start('preview', [
      process.execPath,
      'node_modules/.bin/webpack',
      'serve',
      '--mode=development',
      '--no-client',
      '--no-devtool',
      '--no-hot',
      '--stats=errors-only',
      `--port=${E2E_PORTS.preview}`,
    ]);
    await once(process, 'SIGTERM');
  } finally {
    await backend.stop();
  }
}

void main();
