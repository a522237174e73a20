import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import semver from 'semver';

/**
 * The packages in a folder's lock file that declare they do not run on this version of Node.
 * @returns {{path: string, needs: string, dev: boolean}[]}
 */
export function packagesRefusing(nodeVersion, folder) {
  const { packages } = JSON.parse(readFileSync(join(folder, 'package-lock.json')));
  return Object.entries(packages)
    .map(([path, { engines, dev = false }]) => ({ path, needs: engines?.node ?? '*', dev }))
    .filter(({ needs }) => !semver.satisfies(nodeVersion, needs));
}
