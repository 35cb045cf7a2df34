// `npm run build`: the release web export, the Hermes bundles and the deployable functions.
import { buildRelease } from './release/buildRelease';
import { runScript } from './processes/runScript';

runScript(async () => {
  await buildRelease();
  return 0;
});
