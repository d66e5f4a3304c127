// Fails if a bundle written by `expo export --source-maps` contains a module from dev/.
import assert from "node:assert";
import { readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<TContent>(directory: string, fileName: string): TContent {
  return JSON.parse(readFileSync(path.join(directory, fileName), "utf8"));
}

const exportDirectory = process.argv[2];
assert(exportDirectory, "Usage: check-bundle-sources.ts EXPORT_DIRECTORY");
const { fileMetadata } = readJson<ExportMetadata>(exportDirectory, "metadata.json");

for (const platform of PLATFORMS) {
  const { sources } = readJson<{ sources: string[] }>(
    exportDirectory,
    `${fileMetadata[platform].bundle}.map`,
  );
  // A change of the path format would otherwise make the check below pass for every bundle.
  assert(
    sources.includes("/src/App.tsx"),
    `The ${platform} source map does not name /src/App.tsx.`,
  );
  const developmentSources = sources.filter((source) => source.startsWith("/dev/"));
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains ${developmentSources.join(", ")}.`,
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
