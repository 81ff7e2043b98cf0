// Installs the dependencies if they are missing or out of date, so that every script runs in a fresh clone.
import {execSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

const read = path => JSON.parse(readFileSync(path, 'utf8'));

const {dependencies, devDependencies} = read('package.json');
const installed = ([name, version]) => {
  const manifest = `node_modules/${name}/package.json`;
  return existsSync(manifest) && read(manifest).version === version;
};

// npm writes its hidden lockfile last, so an interrupted install has none.
const complete = existsSync('node_modules/.package-lock.json');
if (!complete || !Object.entries({...dependencies, ...devDependencies}).every(installed)) {
  // A tarball from `npm pack` carries no lockfile.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, {stdio: 'inherit'});
}
