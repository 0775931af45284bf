import {getLocalUrl, PORT_OFFSET, PORTS} from '../ports';
import {TEST_LOGINS} from '../testLogins';
import {Backend} from './Backend';
import {createBackendConfig} from './backendConfig';
import {checkPortsAreFree} from './prerequisites';

const PREVIEW_URL = getLocalUrl(PORTS.preview);

function printSummary(backend: Backend): void {
  const emailWidth = Math.max(...TEST_LOGINS.map(({email}) => email.length));
  const loginLines = TEST_LOGINS.map(
    ({email, description}) => `  ${email.padEnd(emailWidth)}  ${description}`,
  );
  console.log(`
Squarely is running. Ctrl-C stops it.

  App     ${PREVIEW_URL}
  Server  ${backend.serverUrl}
  Inbox   ${backend.mailUrl}

Test logins (their codes arrive in the inbox):

${loginLines.join('\n')}
`);
}

async function serveUntilFailure(backend: Backend): Promise<void> {
  await backend.checkPrerequisites();
  await checkPortsAreFree([PORTS.preview]);
  console.log('Starting Squarely. The first run takes a minute or two.');

  await backend.buildViewer();
  await backend.start({reloadsOnChange: true});
  backend.processes.start('preview', [
    process.execPath,
    'node_modules/.bin/webpack',
    'serve',
    '--mode=development',
    '--stats=errors-only',
    '--infrastructure-logging-level=warn',
    `--port=${PORTS.preview}`,
  ]);
  await backend.seedOnce();
  await backend.processes.waitForUrl(PREVIEW_URL);

  printSummary(backend);
  await backend.processes.waitForFailure();
}

function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
      process.on(signal, () => resolve());
    }
  });
}

async function main(): Promise<void> {
  const backend = new Backend(createBackendConfig(PORT_OFFSET));
  try {
    await Promise.race([waitForStopSignal(), serveUntilFailure(backend)]);
  } finally {
    await backend.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
