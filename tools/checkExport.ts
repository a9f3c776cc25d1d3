import { readFileSync, statSync } from 'node:fs';
import { globSync } from 'tinyglobby';

const MEGABYTE = 1_000_000;
const MAX_CODE_SIZE = 10 * MEGABYTE;
const MAX_TOTAL_SIZE = 60 * MEGABYTE;
const DEV_MODULE_PATTERN = /^\/?(dev|tools|tests)\//;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function sumFileSizes(filePaths: string[]): number {
  return filePaths.reduce((size, filePath) => size + statSync(filePath).size, 0);
}

/** Throws if the platform's export in dist/ contains a development module or, for iOS, exceeds a size limit. */
function checkExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));
  if (!sources.includes('/index.ts')) throw new Error(`The source map of platform=${platform} does not list /index.ts`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) throw new Error(`platform=${platform} bundles ${devModules.join(', ')}`);

  const totalSize = sumFileSizes(
    [bundle, ...new Set(assets.map((asset) => asset.path))].map((filePath) => `dist/${filePath}`),
  );
  const codeSize = totalSize - sumFileSizes(globSync('content/**/*.webp'));
  console.log(
    `${platform}: ${(totalSize / MEGABYTE).toFixed(1)} MB, ${(codeSize / MEGABYTE).toFixed(1)} MB without content images`,
  );
  if (platform !== 'ios') return;
  if (codeSize > MAX_CODE_SIZE) throw new Error(`codeSize=${codeSize} exceeds ${MAX_CODE_SIZE}`);
  if (totalSize > MAX_TOTAL_SIZE) throw new Error(`totalSize=${totalSize} exceeds ${MAX_TOTAL_SIZE}`);
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const platform of ['ios', 'android']) checkExport(platform, fileMetadata[platform]);
