import { spawn } from 'node:child_process';
import path from 'node:path';

const PORT = 8099;

export interface DevServer {
  url: string;
  stopServer(): void;
}

/** Starts the dev entry's server, or uses the running server at LINGER_URL. */
export async function startDevServer(extraArguments: string[] = []): Promise<DevServer> {
  if (process.env.LINGER_URL) return { url: process.env.LINGER_URL, stopServer: () => undefined };

  const expoArguments = ['start', 'dev', '--localhost', '--port', String(PORT), ...extraArguments];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => server.kill());
  await new Promise<void>((resolve, reject) => {
    server.once('exit', (exitCode) => reject(new Error(`expo start on port=${PORT} ended with exitCode=${exitCode}`)));
    server.stdout.on('data', (output: Buffer) => output.includes('Waiting on') && resolve());
  });
  return { url: `http://localhost:${PORT}`, stopServer: () => server.kill() };
}
