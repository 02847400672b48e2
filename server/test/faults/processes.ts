import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { vi } from 'vitest';

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: 60_000, interval: 50 });
}

/** Runs `dist/<entryName>.js` with `settings` as its whole environment. */
export function spawnEntry(
  entryName,
  settings,
  { args = [], stdin = '' } = {},
) {
  const path = fileURLToPath(
    new URL(`../../dist/${entryName}.js`, import.meta.url),
  );
  const childProcess = spawn(process.execPath, [path, ...args], {
    env: settings,
  });
  childProcess.stdin.end(stdin);
  const lines = [];
  for (const input of [childProcess.stdout, childProcess.stderr]) {
    createInterface({ input }).on('line', line => lines.push(line));
  }
  const closed = once(childProcess, 'close').then(([exitCode]) => ({
    exitCode,
    output: lines.join('\n'),
  }));
  const isRunning = () =>
    childProcess.exitCode === null && childProcess.signalCode === null;

  return {
    closed,
    isRunning,
    listLogLines: () => [...lines],

    /** Resolves to the first log entry with `message`. */
    async waitForLog(message) {
      const line = await waitUntil(() => {
        if (!isRunning()) {
          throw new Error(
            `${entryName} exited before it logged "${message}":\n${lines.join('\n')}`,
          );
        }
        return lines.find(candidate =>
          candidate.includes(`"msg":"${message}"`),
        );
      });
      return JSON.parse(line);
    },

    kill(signal = 'SIGKILL') {
      childProcess.kill(signal);
      return closed;
    },
  };
}
