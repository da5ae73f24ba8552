import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import open from 'open';
import { exportApp, serve } from './builds.js';

const BUILD = fileURLToPath(new URL('../dist/web', import.meta.url));

try {
  // The browser keeps data per address, so the port stays the same unless asked.
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '8137' }, 'no-open': { type: 'boolean' } },
  });
  console.log('Building the app for the browser. The first time takes a minute or two.');
  await exportApp('web', BUILD);
  const { url } = await serve(BUILD, Number(values.port));
  console.log(`Open ${url} (Ctrl+C stops it).`);
  if (!values['no-open']) await open(url);
} catch (error) {
  const isTaken = error.code === 'EADDRINUSE';
  console.error(
    isTaken ? `Port ${error.port} is taken. Try: npm start -- --port 8138` : error.message,
  );
  process.exitCode = 1;
}
