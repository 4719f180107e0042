import { findBundleProblems } from './bundleChecks';

const VALID_REPORT = { sources: ['/index.ts', '/src/App.tsx'], bytecodeBytes: 1, assetBytes: 1 };

test('accepts a bundle of production modules', () => {
  expect(findBundleProblems(VALID_REPORT)).toEqual([]);
});

test.each([
  ['a module from dev/', { sources: ['/src/App.tsx', '/dev/project.ts'] }, '/dev/project.ts'],
  ['a source map in another path format', { sources: ['src/App.tsx'] }, 'source map'],
  ['bytecode over the limit', { bytecodeBytes: 5_750_001 }, 'bytecodeBytes'],
  ['assets over the limit', { assetBytes: 2_500_001 }, 'assetBytes'],
])('reports %s', (_title, changes, expectedText) => {
  expect(findBundleProblems({ ...VALID_REPORT, ...changes })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
