// Exports the iOS and Android bundles, prints their sizes, and fails if one contains development or test code.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { EXPO_ENVIRONMENT } from "./expoEnvironment.mts";

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve("expo/bin/cli"));
const PLATFORMS = ["ios", "android"];
// Source map paths start at the repository root.
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|server)\/|^\/src\/.*\.test\.tsx?$/;
const REQUIRED_SOURCE = "/App.tsx";
// The Hermes compiler has no Linux binary for Arm.
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

const outputDirectory = mkdtempSync(path.join(tmpdir(), "gradebench-bundles-"));
process.on("exit", () => rmSync(outputDirectory, { recursive: true, force: true }));

function exportBundles() {
  const options = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ];
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, "export", ...options, "--output-dir", outputDirectory, "--source-maps"],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: "inherit",
    },
  );
}

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), "utf8"));
}

function formatTotalSize(relativePaths) {
  const byteCount = relativePaths
    .map((relativePath) => statSync(path.join(outputDirectory, relativePath)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printSizes(platform, { bundle, assets }) {
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of ${HAS_HERMES_COMPILER ? "bytecode" : "JavaScript"}, ` +
      `${formatTotalSize(assetPaths)} in ${assetPaths.length} assets`,
  );
}

function checkSources(platform, { bundle }) {
  const { sources } = readJson(`${bundle}.map`);
  // A change of the path format would otherwise make every bundle pass.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}: its path format has changed`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    console.error(
      `The ${platform} bundle contains files that are not part of the app:\n${forbiddenSources.join("\n")}`,
    );
    process.exitCode = 1;
  }
}

exportBundles();
const { fileMetadata } = readJson("metadata.json");
for (const platform of PLATFORMS) {
  printSizes(platform, fileMetadata[platform]);
  checkSources(platform, fileMetadata[platform]);
}
