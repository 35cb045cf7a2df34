import { findOutputs, readOutput } from './buildOutput';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

it.each(['ios', 'android'])('the %s bundle is Hermes bytecode', (platform) => {
  const [bundlePath] = findOutputs(`app/dist-native/_expo/static/js/${platform}`, /\.hbc$/);
  expect(readOutput(bundlePath).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
});

it('the web export holds the worker of the installed pdf.js', () => {
  const installedWorker = readOutput('node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs');
  expect(readOutput('app/dist/pdf.worker.min.mjs').equals(installedWorker)).toBe(true);
});

it('the web entry script starts with the V8 compile hint', () => {
  const [entryPath] = findOutputs('app/dist', /index-\w+\.js$/);
  expect(readOutput(entryPath).toString().split('\n', 1)).toEqual(['//# allFunctionsCalledOnLoad']);
});

it('the web export publishes no source map', () => {
  expect(findOutputs('app/dist', /./).filter((name) => name.endsWith('.map'))).toEqual([]);
});
