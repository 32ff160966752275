import { once } from 'node:events';
import { createServer } from 'node:net';
import { spawnExpo } from './server/expoCli';
import { startServer } from './server/startServer';

/** The browser stores the app's data per port, so the same port is used whenever it is free. */
const PREFERRED_PORT = 8081;

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, 'localhost', () => server.close(() => resolve(true)));
  });
}

async function startPreview(): Promise<void> {
  let port = Number(process.env.PORT ?? PREFERRED_PORT);
  while (!(await isPortFree(port))) port++;

  const appOrigin = `http://localhost:${port}`;
  const server = await startServer({ appOrigin });
  console.log(`Arpent preview: ${appOrigin}`);
  const expo = spawnExpo({
    name: 'start',
    flags: ['--localhost', '--port', String(port)],
    environment: { EXPO_PUBLIC_SERVER_URL: server.url, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
}

void startPreview();
