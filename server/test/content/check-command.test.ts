import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { buildItem } from '../support/items.js';

function runContentCheck(...paths) {
  return spawnSync(
    'npm',
    ['run', '--silent', 'content:check', '--', ...paths],
    {
      encoding: 'utf8',
    },
  );
}

test('the shipped content passes content:check', () => {
  expect(runContentCheck()).toMatchObject({
    status: 0,
    stdout: 'Problems found: 0\n',
  });
});

test('content:check prints each rejected item of a named file, and exits 1', () => {
  const directory = mkdtempSync(join(tmpdir(), 'padak-seeds-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'math-7-1-8.json');
  writeFileSync(
    path,
    JSON.stringify([buildItem(), buildItem({ correctIndex: 4 })]),
  );

  expect(runContentCheck(path)).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(
      /^math-7-1-8 question 2: malformed: correctIndex.*\nProblems found: 1\n$/,
    ),
  });
});
