import { exportProject } from '../expo/exportProject';
import { runCommand } from '../processes/commands';

/** Writes functions/dist, app/dist and app/dist-native. */
export async function buildRelease(): Promise<void> {
  console.log('Building functions/dist');
  await runCommand({ argv: ['npm', 'run', 'build', '--workspace=functions'] });
  await exportProject('web');
  await exportProject('native');
}
