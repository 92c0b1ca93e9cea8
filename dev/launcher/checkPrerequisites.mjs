// Runs before `npm run dev` and `npm test`. It is plain JavaScript, so that an older Node reaches the version check.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function checkNodeVersion() {
  const expectedMajorVersion = readFileSync(".nvmrc", "utf8").trim();
  if (process.versions.node.split(".")[0] !== expectedMajorVersion) {
    exitWithMessage(
      `Gradebench needs Node ${expectedMajorVersion}, but this is Node ${process.versions.node}. ` +
        `Put Node ${expectedMajorVersion} first on PATH (with nvm: nvm install).`,
    );
  }
}

function checkPackages(directory, installCommand) {
  const manifestPath = path.join(directory, "package.json");
  const { dependencies, devDependencies } = JSON.parse(readFileSync(manifestPath, "utf8"));
  const packageNames = Object.keys({ ...dependencies, ...devDependencies });
  if (!packageNames.every((packageName) => existsSync(path.join(directory, "node_modules", packageName)))) {
    exitWithMessage(`Packages listed in ${manifestPath} are not installed. Run: ${installCommand}`);
  }
}

async function checkDatabaseServer() {
  // These modules load only with the right Node version and the server's packages.
  const { connectDatabaseServer, getDevelopmentDatabaseUrl } = await import("../../server/dev/databaseServer.ts");
  const { closeDatabase } = await import("../../server/src/db/database.ts");
  try {
    await closeDatabase(await connectDatabaseServer(getDevelopmentDatabaseUrl()));
  } catch (error) {
    exitWithMessage(error.message);
  }
}

checkNodeVersion();
checkPackages("server", "npm ci --prefix server");
checkPackages(".", "npm ci");
await checkDatabaseServer();
