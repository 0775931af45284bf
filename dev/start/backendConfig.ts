import path from 'node:path';

import {getLocalUrl, getPorts, type Ports} from '../ports';
import {PROJECT_DIRECTORY} from './processes';

// The local server, as the operating system user.
const DEFAULT_DATABASE_URL = 'postgresql:///squarely';

export interface BackendConfig {
  ports: Ports;
  dataDirectory: string;
  environment: NodeJS.ProcessEnv;
}

/** The database name, with `databaseSuffix`, also names the media directory and Redis keys. */
export function createBackendConfig(
  portOffset: number,
  databaseSuffix = '',
): BackendConfig {
  const ports = getPorts(portOffset);
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  databaseUrl.pathname += databaseSuffix;
  const databaseName = databaseUrl.pathname.slice(1);
  const dataDirectory = path.join(PROJECT_DIRECTORY, 'dev/.data', databaseName);
  const localProvider = {
    id: 'local',
    name: 'Local issuer',
    issuer: getLocalUrl(ports.issuer),
    clientId: 'squarely-dev',
  };

  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    DJANGO_SETTINGS_MODULE: 'dev_settings',
    MAIL_URL: getLocalUrl(ports.mail),
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    OIDC_PROVIDERS:
      process.env.OIDC_PROVIDERS ?? JSON.stringify([localProvider]),
    PORT_OFFSET: String(portOffset),
    PUBLIC_URL: getLocalUrl(ports.server),
    PYTHONPATH: ['server', 'dev/server']
      .map(directory => path.join(PROJECT_DIRECTORY, directory))
      .join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    REDIS_KEY_PREFIX: databaseName,
    SERVER_URL: getLocalUrl(ports.server),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
  };
  return {ports, dataDirectory, environment};
}
