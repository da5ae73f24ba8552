import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { inScratchFolder } from './node/scratch.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export`, offline and without telemetry. Rejects with its output if it fails. */
export async function exportApp(platform, directory, ...flags) {
  const expo = spawn(
    process.execPath,
    [EXPO, 'export', '--platform', platform, '--output-dir', directory, ...flags],
    { cwd: ROOT, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) stream.on('data', (text) => (output += text));
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error(`The ${platform} build failed.\n${output}`);
}

/** A platform's release bundle, as plain JavaScript: its `code` and its source `map`. */
export const exportBundle = (platform) =>
  inScratchFolder(async (folder) => {
    await exportApp(platform, folder, '--no-bytecode', '--source-maps');
    const files = await readdir(folder, { recursive: true });
    const read = (ending) => {
      const name = files.find((file) => file.includes('index') && file.endsWith(ending));
      return readFile(join(folder, name), 'utf8');
    };
    return { code: await read('.js'), map: JSON.parse(await read('.js.map')) };
  });

/** Serves an exported web build on loopback only. Port 0 takes any free one. */
export async function serve(directory, port) {
  const server = createServer(sirv(directory, { single: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const bound = server.address();
  return { server, url: `http://${bound.address}:${bound.port}` };
}
