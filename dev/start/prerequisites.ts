import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';

import {PROJECT_DIRECTORY} from './processes';

/** Returns the interpreter that has the server's packages. */
export function findServerPython(): string {
  const script = 'import django, sys; print(sys.executable)';
  const result = spawnSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-c', script],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    },
  );
  if (result.error) {
    throw new Error(
      'Poetry is missing. Install Python 3.11 or later, and Poetry 2.',
    );
  }
  if (result.status !== 0) {
    throw new Error(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  return result.stdout.trim();
}

export function checkRedis(python: string, redisUrl: string): void {
  const script = 'import redis, sys; redis.from_url(sys.argv[1]).ping()';
  if (spawnSync(python, ['-c', script, redisUrl]).status !== 0) {
    throw new Error(
      'Redis does not answer at REDIS_URL. Start it, or unset REDIS_URL.',
    );
  }
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is in use. Free it, or shift every port with PORT_OFFSET.`,
      );
    });
    await once(server.close(), 'close');
  }
}
