import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodePlatform } from '../../scripts/node/phone.js';

const root = mkdtempSync(join(tmpdir(), 'scroll-test-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

/** A new folder that is removed when the test file ends. */
export const scratchFolder = () => mkdtempSync(join(root, 'scratch-'));

export const createTestPlatform = (options) =>
  createNodePlatform({ databasePath: join(scratchFolder(), 'test.db'), ...options });
