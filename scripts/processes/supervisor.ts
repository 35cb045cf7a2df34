// Runs the command in its arguments, and ends it when the IPC channel to the parent closes. The
// channel closes even if the parent is killed, so no command outlives the script that started it.
import { spawn } from 'node:child_process';

const [command = '', ...commandArguments] = process.argv.slice(2);
const child = spawn(command, commandArguments, { stdio: 'inherit' });

// Exactly one SIGINT: a second makes the Firebase CLI skip its data export.
const stopChild = (): boolean => child.kill('SIGINT');
if (process.connected) process.once('disconnect', stopChild);
else stopChild();

child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
