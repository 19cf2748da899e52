import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;

export interface ExportedBundle {
  platform: string;
  sizeBytes: number;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

/** Reads the Hermes bundles and source maps that `npm run export:bundles` wrote. */
export function readExportedBundles(): ExportedBundle[] {
  const { fileMetadata } = readJson<{
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
  }>('metadata.json');

  return PLATFORMS.map((platform) => {
    const bundlePath = fileMetadata[platform].bundle;
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    return {
      platform,
      sizeBytes: statSync(path.join(EXPORT_DIRECTORY, bundlePath)).size,
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
    };
  });
}
