import crypto, { type BinaryLike, type ScryptOptions } from "node:crypto";
import { syncBuiltinESMExports } from "node:module";
import { beforeEach } from "vitest";

const { scrypt } = crypto;

function runLowCostScrypt(
  password: BinaryLike,
  salt: BinaryLike,
  keyLength: number,
  options: ScryptOptions,
  callback: (error: Error | null, key: Buffer) => void,
) {
  scrypt(password, salt, keyLength, { ...options, N: 16 }, callback);
}

function replaceScrypt(implementation: typeof runLowCostScrypt) {
  Object.assign(crypto, { scrypt: implementation });
  syncBuiltinESMExports();
}

// Each signed-in test user costs two hashes. The auth module keeps the real cost, on which its race tests depend.
beforeEach(({ task }) => {
  if (task.file.name.includes("modules/auth/")) return;
  replaceScrypt(runLowCostScrypt);
  return () => replaceScrypt(scrypt);
});
