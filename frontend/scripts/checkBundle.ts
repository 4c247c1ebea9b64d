/** Fails when the exported phone bundles contain development or test code. Run after an export. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/_expo/static/js');
const ENTRY_SOURCE = '/frontend/index.ts';
const DEVELOPMENT_SOURCE =
  /^\/frontend\/(dev|e2e|test|bench|scripts)\/|^\/frontend\/.*\.test\.tsx?$/;

function readSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = readSources(platform);
  // Without this, a change in the form of the paths would make the check pass vacuously.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`the ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
}
