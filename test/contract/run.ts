import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {PORT_OFFSET} from '../../dev/ports';
import {startTestBackend} from '../../dev/start/startTestBackend';

const CONTRACT_PORT_OFFSET = PORT_OFFSET + 7;

async function runAgainstDjango(): Promise<void> {
  const backend = await startTestBackend(CONTRACT_PORT_OFFSET);
  try {
    const jestProcess = spawn(
      'jest',
      ['--runInBand', 'test/contract', ...process.argv.slice(2)],
      {
        stdio: 'inherit',
        env: {
          ...process.env,
          CONTRACT_SERVER_URL: backend.serverUrl,
          CONTRACT_MAIL_URL: backend.mailUrl,
        },
      },
    );
    const [exitCode] = await once(jestProcess, 'close');
    process.exitCode = exitCode ?? 1;
  } finally {
    await backend.stop();
  }
}

void runAgainstDjango();
