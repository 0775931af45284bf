import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export type Command = [executable: string, ...args: string[]];

export function getScriptCommand(scriptPath: string): Command {
  return [process.execPath, '--import', 'tsx', scriptPath];
}

/** Child processes that share an environment, and stop together. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  private readonly daemons = new Map<
    string,
    {child: ChildProcess; command: Command}
  >();
  private readonly failure = new AbortController();
  private isStopping = false;

  constructor(private readonly environment: NodeJS.ProcessEnv) {}

  /** Starts a process that is expected to run until stop(). */
  start(name: string, command: Command): void {
    const child = this.spawnChild(command);
    printOutput(name, child.stdout, child.stderr);
    this.daemons.set(name, {child, command});
    child.on('close', () => {
      if (!child.killed || this.isStopping) {
        this.failure.abort(new Error(`The ${name} process stopped.`));
      }
    });
  }

  /** Kills a started process with SIGKILL, and resolves to a function that restarts it. */
  async kill(name: string): Promise<() => void> {
    const daemon = this.daemons.get(name);
    if (!daemon?.child.kill('SIGKILL')) {
      throw new Error(`No process named ${name} is running.`);
    }
    await once(daemon.child, 'exit');
    return () => this.start(name, daemon.command);
  }

  async run(name: string, command: Command): Promise<void> {
    const child = this.spawnChild(command);
    printOutput(name, child.stdout, child.stderr);
    await waitForSuccess(name, child);
  }

  async readOutput(name: string, command: Command): Promise<string> {
    const child = this.spawnChild(command);
    printOutput(name, child.stderr);
    const [output] = await Promise.all([
      text(child.stdout),
      waitForSuccess(name, child),
    ]);
    return output.trim();
  }

  /** Rejects as soon as a started process stops. */
  async waitForUrl(url: string): Promise<void> {
    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isResponding(url))) {
      this.failure.signal.throwIfAborted();
      if (Date.now() > deadlineMs) {
        throw new Error(
          `${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async waitForFailure(): Promise<never> {
    if (!this.failure.signal.aborted) {
      await once(this.failure.signal, 'abort');
    }
    throw this.failure.signal.reason;
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await Promise.all([...this.children].map(stopChild));
  }

  private spawnChild([executable, ...args]: Command) {
    if (this.isStopping) {
      throw new Error(`Cannot start ${executable} after stop().`);
    }
    const child = spawn(executable, args, {
      cwd: PROJECT_DIRECTORY,
      env: this.environment,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    this.children.add(child);
    child.on('exit', () => this.children.delete(child));
    return child;
  }
}

function printOutput(name: string, ...streams: NodeJS.ReadableStream[]): void {
  for (const input of streams) {
    createInterface({input}).on('line', line => {
      process.stderr.write(`[${name}] ${line}\n`);
    });
  }
}

async function waitForSuccess(
  name: string,
  child: ChildProcess,
): Promise<void> {
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`The ${name} step failed.`);
  }
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url, {method: 'HEAD'}).then(
    response => response.ok,
    () => false,
  );
}

async function stopChild(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(
    () => child.kill('SIGKILL'),
    SHUTDOWN_TIMEOUT_MS,
  );
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}
