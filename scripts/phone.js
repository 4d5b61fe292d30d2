// The demo on the local network, and beside it Expo's development server with its QR code.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { root } from './checkout.js';

const demo = spawn(process.execPath, [join(root, 'bin/miplan.js'), 'demo', '--lan'], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
const children = [demo];
const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

function startExpo(apiPort) {
  const mobile = join(root, 'mobile');
  const cli = createRequire(join(mobile, 'package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', ...process.argv.slice(2)], {
    cwd: mobile,
    stdio: 'inherit',
    env: { ...process.env, MIPLAN_API_URL: undefined, MIPLAN_API_PORT: apiPort, EXPO_NO_TELEMETRY: '1' },
  });
  children.push(expo);
  expo.once('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}

createInterface({ input: demo.stdout }).on('line', (line) => {
  console.log(line);
  const port = /is running at http:\/\/\S+:(\d+)/.exec(line)?.[1];
  if (port) startExpo(port);
});

const [code] = await once(demo, 'exit');
process.exitCode ||= code ?? 0;
stopAll();
