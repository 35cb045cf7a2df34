import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { execaNode, type ResultPromise } from 'execa';
import { ROOT_DIRECTORY } from '../paths';
import { addCleanup, failScript, UsageError } from './runScript';

const LOG_TAIL_LINE_COUNT = 30;

export interface Command {
  /** The executable, from node_modules/.bin or PATH, and its arguments. */
  argv: string[];
  cwd?: string;
  env?: Record<string, string>;
}

interface Service extends Command {
  name: string;
  /** Matches the output line that announces readiness. */
  readyPattern: RegExp;
  /** Matches an output line that means a failed start, although the process keeps running. */
  failurePattern?: RegExp;
  /** Receives each output line that follows readiness. */
  onOutput?: (line: string) => void;
}

function spawnCommand(
  { argv, cwd = ROOT_DIRECTORY, env }: Command,
  output: 'inherit' | 'pipe',
): ResultPromise {
  const subprocess = execaNode(path.join(import.meta.dirname, 'supervisor.ts'), argv, {
    cwd,
    env,
    nodeOptions: ['--import', import.meta.resolve('tsx')],
    // In its own process group, the command does not also receive the terminal's Ctrl-C.
    detached: true,
    stdio: ['ignore', output, output],
    all: true,
    buffer: false,
    reject: false,
  });
  addCleanup(async () => {
    if (subprocess.connected) subprocess.disconnect();
    await subprocess;
  });
  return subprocess;
}

/** Runs `command` with its output shown, and resolves to whether it succeeded. */
export async function tryCommand(command: Command): Promise<boolean> {
  return !(await spawnCommand(command, 'inherit')).failed;
}

/** Runs `command` silently. If it fails, rejects with its output. */
export async function runCommand(command: Command): Promise<void> {
  const subprocess = spawnCommand(command, 'pipe');
  const lines = [];
  for await (const line of subprocess.iterable({ from: 'all' })) lines.push(line);
  if ((await subprocess).failed) {
    throw new UsageError([...lines, `"${command.argv.join(' ')}" failed.`].join('\n'));
  }
}

/** Resolves once `service` is ready. If the service exits at any time, the script fails. */
export function startService(service: Service): Promise<void> {
  const subprocess = spawnCommand(service, 'pipe');

  async function followOutput(onReady: () => void): Promise<never> {
    let isReady = false;
    let recentLines: string[] = [];
    for await (const output of subprocess.iterable({ from: 'all' })) {
      const line = stripVTControlCharacters(String(output));
      recentLines = [...recentLines, line].slice(-LOG_TAIL_LINE_COUNT);
      if (isReady) {
        service.onOutput?.(line);
      } else if (service.readyPattern.test(line)) {
        isReady = true;
        onReady();
      } else if (service.failurePattern?.test(line)) {
        failScript(new UsageError([...recentLines, `${service.name} did not start.`].join('\n')));
      }
    }
    throw new UsageError([...recentLines, `${service.name} exited unexpectedly.`].join('\n'));
  }

  return new Promise((resolve) => void followOutput(resolve).catch(failScript));
}
