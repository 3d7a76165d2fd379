import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

/** One process of the production build, on loopback. */
export class Replica {
  readonly url: string;
  /** Exits that `stop` did not cause. */
  crashCount = 0;
  private child: ChildProcess | undefined;

  constructor(
    private readonly port: number,
    private readonly environment: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  /** Resolves once this process listens, so no request can reach another program on `port`. */
  start(): Promise<void> {
    const child = spawn(process.execPath, [MAIN_PATH], {
      env: { ...this.environment, HOST: '127.0.0.1', PORT: String(this.port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    return new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes('"server listening"')) resolve();
      });
      child.once('exit', (exitCode) => {
        if (!child.killed) this.crashCount += 1;
        reject(new Error(`The replica on port (${this.port}) exited with code (${exitCode})`));
      });
    });
  }

  /** Sends `signal` and resolves to the exit code, which is null after SIGKILL. */
  async stop(signal: NodeJS.Signals): Promise<number | null> {
    const { child } = this;
    if (!child) return null;
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'exit');
    }
    return child.exitCode;
  }
}
