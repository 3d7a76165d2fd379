import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, inject, it, onTestFinished } from 'vitest';
import { replaceDatabaseName } from '../dev/databases.ts';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The database does not exist, which keeps this process's jobs away from other tests' rows. */
async function startServerProcess() {
  const port = await findFreePort();
  const databaseUrl = replaceDatabaseName(inject('databaseUrl'), 'lanyard_absent');
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: String(port) },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  await once(child.stdout, 'data');
  return { child, port };
}

it('exits with code 0 on SIGTERM while a keep-alive connection keeps sending requests', async () => {
  const { child, port } = await startServerProcess();
  const socket = connect(port, '127.0.0.1');
  // Each write ends one request and starts the next, so the connection is never idle.
  const requestStart = 'GET /unknown HTTP/1.1\r\nHost: localhost\r\n';
  socket.on('data', (data) => {
    if (!data.includes('Connection: close')) socket.write(`\r\n${requestStart}`);
  });
  socket.write(`${requestStart}\r\n${requestStart}`);
  await once(socket, 'data');

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

it('exits with code 0 on SIGTERM while a connection is open and unused', async () => {
  const { child, port } = await startServerProcess();
  await once(connect(port, '127.0.0.1'), 'connect');
  // The answer to a later connection shows that the server has accepted the first.
  await fetch(`http://127.0.0.1:${port}/unknown`);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});
