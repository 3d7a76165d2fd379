import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import serveHandler from 'serve-handler';
import {
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../server/dev/databases';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

export async function listenOnLoopback(requestListener) {
  const server = createServer(requestListener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const stop = () => {
    server.close();
    server.closeAllConnections();
    return once(server, 'close');
  };
  return { port, url: `http://127.0.0.1:${port}`, stop };
}

/** Serves the exported browser preview. Every path leads to the app, as a deep link would. */
export function startPreviewServer() {
  const options = {
    public: PREVIEW_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  return listenOnLoopback((request, response) => serveHandler(request, response, options));
}

/** Starts the server's development entry on a new database, which `stop` drops. */
export async function startApiServer({ isSeeded, environment = {} }) {
  const environmentFile = path.join(SERVER_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `lanyard_e2e_${randomUUID().slice(0, 8)}`,
  );
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-uploads-'));
  const freeAddress = await listenOnLoopback();
  await freeAddress.stop();

  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', ...(isSeeded ? [] : ['--no-seed'])],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        PATH: process.env.PATH,
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: String(freeAddress.port),
        UPLOAD_DIRECTORY: uploadDirectory,
        // These override server/.env, so that a developer's own settings do not reach the tests.
        LOG_LEVEL: 'info',
        OPENAI_API_KEY: '',
        ...environment,
      },
    },
  );
  await new Promise((resolve, reject) => {
    child.on('exit', (exitCode) =>
      reject(new Error(`The server ended with exitCode (${exitCode})`)),
    );
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('server listening')) resolve();
      if (line.includes('"level":50')) console.error(line);
    });
  });

  async function stop() {
    child.kill();
    await once(child, 'exit');
    await dropDatabase(databaseUrl);
    await rm(uploadDirectory, { recursive: true });
  }
  return { url: freeAddress.url, databaseUrl, stop };
}
