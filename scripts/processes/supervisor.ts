// Runs the command in its arguments, and ends it when the IPC channel to the parent closes. The
// channel closes even if the parent is killed, so no command outlives the script that started it.
import { spawn } from 'node:child_process';

const [command = '', ...commandArguments] = process.argv.slice(2);
const output = process.stdout.isTTY ? 'inherit' : 'pipe';
const child = spawn(command, commandArguments, { stdio: ['ignore', output, output] });

// Relayed, because a write to a killed parent's pipe would crash the command during its shutdown.
for (const name of ['stdout', 'stderr'] as const) {
  child[name]?.on('data', (chunk: Buffer) => process[name].write(chunk));
  process[name].on('error', () => undefined);
}

// Exactly one SIGINT: a second makes the Firebase CLI skip its data export.
const stopChild = (): boolean => child.kill('SIGINT');
if (process.connected) process.once('disconnect', stopChild);
else stopChild();

child.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
  process.off('disconnect', stopChild);
  // This process leads its own group, which holds any workers that the command left behind.
  process.on('SIGTERM', () => undefined);
  process.kill(-process.pid, 'SIGTERM');
});
