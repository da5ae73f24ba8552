// Redraws the README's pictures from the sample month: node tests/browser/screenshots.js
import { fileURLToPath } from 'node:url';
import { loadSample, startPreview } from './support.js';

const ANIMATIONS_MS = 1000;

const preview = await startPreview();
try {
  const visit = await preview.visit({
    viewport: { width: 360, height: 828 },
    deviceScaleFactor: 1.5,
  });
  const { page, app, tap } = visit;
  async function save(name) {
    await page.waitForTimeout(ANIMATIONS_MS);
    const file = new URL(`../../docs/screenshots/${name}.png`, import.meta.url);
    await app.screenshot({ path: fileURLToPath(file) });
  }

  await tap('Not now');
  await loadSample(visit);
  await tap('No thanks');
  await save('today');
  await tap('Apps', 'tab');
  await tap('Last 7 days', 'radio');
  await save('apps');
  await tap('History', 'tab');
  await save('history');
  await page.emulateMedia({ colorScheme: 'dark' });
  await tap('Today', 'tab');
  await tap('Late night');
  await save('late-night');
} finally {
  await preview.stop();
}
