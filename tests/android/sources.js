import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const MODULE = path.join(ROOT, 'modules/scroll-observer');

/** `{ relative path: text }` for the files under `folder` whose paths match `pattern`. */
export function readSources(folder, pattern) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => pattern.test(name));
  return Object.fromEntries(
    names.map((name) => [
      name.replaceAll(path.sep, '/'),
      readFileSync(path.join(folder, name), 'utf8'),
    ]),
  );
}

const KOTLIN_FOLDER = 'src/main/java/app/scrolldistance/observer';

/** Every Kotlin and Java file that is built into the app, by its path under `KOTLIN_FOLDER`. */
export function readNativeSources() {
  const files = readSources(path.join(MODULE, 'android/src'), /\.(kt|java)$/);
  return Object.fromEntries(
    Object.entries(files).map(([name, text]) => [
      path.posix.relative(KOTLIN_FOLDER, `src/${name}`),
      text,
    ]),
  );
}

export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
