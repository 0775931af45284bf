import {requestSignInCode, verifySignInCode} from '@/api/accounts';
import {createApiClient} from '@/api/client';

import {fetchSignInCode} from '../../dev/mail/fetchSignInCode';
import {getPorts, PORT_OFFSET} from '../../dev/ports';
import type {Backend} from '../../dev/start/Backend';
import {checkPortsAreFree} from '../../dev/start/prerequisites';
import {ProcessGroup} from '../../dev/start/processes';
import {startTestBackend} from '../../dev/start/startTestBackend';
import {createNodeSocket, generateEmail} from '../contract/backend';
import {TestDevice} from '../server/TestDevice';

const FAULTS_PORT_OFFSET = PORT_OFFSET + 8;
// This stack runs no preview, so that port is free.
const REDIS_PORT = getPorts(FAULTS_PORT_OFFSET).preview;

/** A backend with its own database and Redis server, so that a fault reaches nothing else. */
export class FaultStack {
  private constructor(
    readonly backend: Backend,
    readonly redis: ProcessGroup,
  ) {}

  static async start(): Promise<FaultStack> {
    await checkPortsAreFree([REDIS_PORT]);
    const redis = new ProcessGroup(process.env);
    redis.start('redis', [
      'redis-server',
      ...['--bind', '127.0.0.1', '--port', String(REDIS_PORT)],
      ...['--save', '', '--loglevel', 'warning'],
    ]);
    process.env.REDIS_URL = `redis://127.0.0.1:${REDIS_PORT}`;
    // Every outage logs stack traces, which would hide the test report.
    process.env.LOG_LEVEL ??= 'CRITICAL';
    try {
      return new FaultStack(await startTestBackend(FAULTS_PORT_OFFSET), redis);
    } catch (error) {
      await redis.stop();
      throw error;
    }
  }

  async startDevice(email = generateEmail()): Promise<TestDevice> {
    const {serverUrl, mailUrl} = this.backend;
    const client = createApiClient({serverUrl});
    await requestSignInCode(client, {email});
    const code = await fetchSignInCode(mailUrl, email);
    const credentials = await verifySignInCode(client, {email, code});
    return TestDevice.start(
      {serverUrl, createSocket: createNodeSocket},
      credentials,
    );
  }

  async stop(): Promise<void> {
    await this.backend.stop();
    await this.redis.stop();
  }
}
