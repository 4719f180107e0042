const MAX_BYTECODE_BYTES = 5_750_000;
const MAX_ASSET_BYTES = 2_500_000;

export interface BundleReport {
  /** Module paths from the source map, which are relative to the repository: `/src/App.tsx`. */
  sources: string[];
  bytecodeBytes: number;
  assetBytes: number;
}

export function findBundleProblems({ sources, bytecodeBytes, assetBytes }: BundleReport): string[] {
  const problems = sources
    .filter((source) => /^\/(dev|tests|benchmarks)\//.test(source))
    .map((source) => `the bundle contains ${source}`);
  // If the path format changed, the filter above would match nothing.
  if (!sources.includes('/src/App.tsx')) problems.push('the source map does not list /src/App.tsx');
  if (bytecodeBytes > MAX_BYTECODE_BYTES)
    problems.push(`bytecodeBytes is ${bytecodeBytes}; the limit is ${MAX_BYTECODE_BYTES}`);
  if (assetBytes > MAX_ASSET_BYTES)
    problems.push(`assetBytes is ${assetBytes}; the limit is ${MAX_ASSET_BYTES}`);
  return problems;
}
