// Exports the Android and iOS bundles, then checks their sources and sizes.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { findBundleProblems, type BundleReport } from './bundleChecks';
import { exitWithMessage } from './prerequisites';

const OUTPUT_DIRECTORY = 'dist';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson(path: string): unknown {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function getExportedSize(path: string): number {
  return statSync(join(OUTPUT_DIRECTORY, path)).size;
}

// --clear: Metro's cache would keep the EXPO_PUBLIC_ values of an earlier build.
execSync(`expo export --clear --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const { fileMetadata } = readExportedJson('metadata.json') as ExportMetadata;
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const report: BundleReport = {
    sources: (readExportedJson(`${bundle}.map`) as { sources: string[] }).sources,
    bytecodeBytes: getExportedSize(bundle),
    assetBytes: assets.reduce((sum, { path }) => sum + getExportedSize(path), 0),
  };
  const problems = findBundleProblems(report);
  console.log(
    `${platform}: ${report.bytecodeBytes} bytes of bytecode, ${report.assetBytes} bytes of assets, ${report.sources.length} modules`,
  );
  if (problems.length > 0)
    exitWithMessage(problems.map((problem) => `${platform}: ${problem}`).join('\n'));
}
console.log('No bundle contains a module from dev/.');
