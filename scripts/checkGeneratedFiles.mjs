// Regenerates the OpenAPI file, the API types and both sets of migrations, and fails if that changes any file.
import { execSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

const GENERATED_FILE_PATTERNS = [
  "server/openapi.json",
  "{src,server/portal/src}/**/*.generated.*",
  "{server/drizzle,src/shared/database/migrations}/**/*.{sql,json}",
];
const DATABASE_SCHEMA_COUNT = 2;

function readGeneratedFiles() {
  return new Map(globSync(GENERATED_FILE_PATTERNS).map((filePath) => [filePath, readFileSync(filePath, "utf8")]));
}

const previousContents = readGeneratedFiles();
const output = execSync("npm run --silent generate", { encoding: "utf8" });
const changedPaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => content !== previousContents.get(filePath))
  .map(([filePath]) => filePath);

if (changedPaths.length > 0) {
  console.error(`These files were out of date and are now regenerated. Commit them:\n${changedPaths.join("\n")}`);
  process.exit(1);
}
// drizzle-kit writes nothing and exits with status 0 when it fails, as it does for a rename without a terminal.
if (output.match(/No schema changes/g)?.length !== DATABASE_SCHEMA_COUNT) {
  console.error("drizzle-kit did not confirm that the migrations match the schemas. Run: npm run generate");
  process.exit(1);
}
console.log(`All ${previousContents.size} generated files are current.`);
