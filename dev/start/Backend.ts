import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';

import {getLocalUrl} from '../ports';
import type {BackendConfig} from './backendConfig';
import {checkPortsAreFree, checkRedis, findServerPython} from './prerequisites';
import {getScriptCommand, ProcessGroup, type Command} from './processes';

/** The Django server with its database, mail catcher, issuer and job workers. */
export class Backend {
  readonly serverUrl: string;
  readonly mailUrl: string;
  readonly issuerUrl: string;
  readonly processes: ProcessGroup;
  private readonly python = findServerPython();

  constructor(private readonly config: BackendConfig) {
    this.serverUrl = getLocalUrl(config.ports.server);
    this.mailUrl = getLocalUrl(config.ports.mail);
    this.issuerUrl = getLocalUrl(config.ports.issuer);
    this.processes = new ProcessGroup(config.environment);
  }

  async checkPrerequisites(): Promise<void> {
    const {ports, environment} = this.config;
    await checkPortsAreFree([
      ports.server,
      ports.smtp,
      ports.mail,
      ports.issuer,
    ]);
    if (environment.REDIS_URL) {
      checkRedis(this.python, environment.REDIS_URL);
    }
  }

  async start({reloadsOnChange = false} = {}): Promise<void> {
    await mkdir(this.config.dataDirectory, {recursive: true});
    await this.processes.run('database', this.getDatabaseCommand('prepare'));

    this.startServer(reloadsOnChange);
    this.processes.start('mail', getScriptCommand('dev/mail/index.ts'));
    this.processes.start('issuer', getScriptCommand('dev/issuer/index.ts'));
    if (this.config.environment.REDIS_URL) {
      this.startCelery();
    }

    await this.processes.waitForUrl(`${this.serverUrl}/api/health`);
    await this.processes.waitForUrl(this.mailUrl);
    await this.processes.waitForUrl(`${this.issuerUrl}/jwks`);
  }

  async buildViewer(): Promise<void> {
    await this.processes.run('viewer', [
      'npm',
      'run',
      '--silent',
      'build:viewer',
    ]);
  }

  async seedOnce(): Promise<void> {
    const status = await this.processes.readOutput(
      'database',
      this.getDatabaseCommand('seed-status'),
    );
    if (status === 'pending') {
      await this.processes.run('seed', getScriptCommand('dev/seed/index.ts'));
      await this.processes.run(
        'database',
        this.getDatabaseCommand('finish-seed'),
      );
    }
  }

  async runManageCommand(...args: string[]): Promise<void> {
    await this.processes.run('manage.py', [
      this.python,
      'server/manage.py',
      ...args,
    ]);
  }

  async terminateDatabaseConnections(): Promise<void> {
    await this.processes.run('database', this.getDatabaseCommand('disconnect'));
  }

  async deleteData(): Promise<void> {
    await this.processes.run('database', this.getDatabaseCommand('drop'));
    await rm(this.config.dataDirectory, {recursive: true, force: true});
  }

  async stop(): Promise<void> {
    await this.processes.stop();
  }

  private getDatabaseCommand(commandName: string): Command {
    return [this.python, 'dev/server/database.py', commandName];
  }

  private startServer(reloadsOnChange: boolean): void {
    this.processes.start('server', [
      this.python,
      '-m',
      'uvicorn',
      'dev_asgi:application',
      `--port=${this.config.ports.server}`,
      '--log-level=warning',
      '--timeout-graceful-shutdown=2',
      ...(reloadsOnChange ? ['--reload', '--reload-dir=server'] : []),
    ]);
  }

  private startCelery(): void {
    const celery: Command = [
      this.python,
      '-m',
      'celery',
      '--quiet',
      '--app=config',
    ];
    const schedulePath = path.join(this.config.dataDirectory, 'beat-schedule');
    this.processes.start('worker', [...celery, 'worker', '--pool=solo']);
    this.processes.start('beat', [
      ...celery,
      'beat',
      `--schedule=${schedulePath}`,
    ]);
  }
}
