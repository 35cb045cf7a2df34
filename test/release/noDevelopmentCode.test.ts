import { PROJECT_ID } from '@waystamp/dev/addresses';
import { TEST_LOGINS } from '@waystamp/dev/seed/testLogins';
import { findOutputs, listModules, readOutput } from './buildOutput';

const DEV_ENTRY_STRINGS = [PROJECT_ID, 'dev/push-token/', 'EXPO_PUBLIC_DEV_APP_URL'];
const DEVELOPMENT_STRINGS = [
  ...DEV_ENTRY_STRINGS,
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
];

function findDevelopmentModules(modules: string[]): string[] {
  return modules.filter((modulePath) => /^\/(dev|scripts|test|app\/tests)\//.test(modulePath));
}

function findDevelopmentStrings(directory: string): string[] {
  const contents = findOutputs(directory, /\.(js|hbc|html|json)$/).map(readOutput);
  return DEVELOPMENT_STRINGS.filter((text) => contents.some((content) => content.includes(text)));
}

describe('the release', () => {
  it.each(['web', 'native'] as const)('has no development module in its %s bundles', (name) => {
    const modules = listModules(name);
    expect(modules).toContain('/app/index.ts');
    expect(modules).toContain('/app/services.ts');
    expect(findDevelopmentModules(modules)).toEqual([]);
  });

  it.each(['app/dist', 'app/dist-native', 'functions/dist'])(
    'has no emulator project, test login or local adapter string in %s',
    (directory) => {
      expect(findDevelopmentStrings(directory)).toEqual([]);
    },
  );

  it('has no development module in its functions bundle', () => {
    // esbuild puts each module's relative path in a comment above it.
    const bundle = readOutput('functions/dist/index.js').toString();
    const modules = [...bundle.matchAll(/^\/\/ \.\.(\/\S+)$/gm)].map((match) => match[1]);
    expect(modules).toContain('/packages/domain/src/transitions.ts');
    expect(findDevelopmentModules(modules)).toEqual([]);
  });
});

describe('the export of the development entry', () => {
  it('is flagged by the module check', () => {
    expect(findDevelopmentModules(listModules('dev'))).toEqual(
      expect.arrayContaining(['/dev/connectEmulators.ts', '/dev/adapters/localMediaStore.ts']),
    );
  });

  it('is flagged by the string check', () => {
    expect(findDevelopmentStrings('dev/dist')).toEqual(DEV_ENTRY_STRINGS);
  });
});
