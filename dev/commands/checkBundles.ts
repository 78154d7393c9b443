/** Fails if an exported phone bundle contains a stand-in or a demo login. */

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEMO_DOMAIN } from '../demoAccounts';

const DEVELOPMENT_MODULE =
  /^\/?(dev|test|e2e|bench)\/|node_modules\/(leaflet|react-native-web|sql\.js)\//;

function listProblems(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const problems = sources
    .filter((source) => DEVELOPMENT_MODULE.test(source))
    .map((source) => `contains ${source}`);
  // DEVELOPMENT_MODULE matches nothing unless the source map's paths are relative to the project.
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source)))
    problems.push('lacks src/App.tsx');
  if (readFileSync(bundlePath, 'utf8').includes(DEMO_DOMAIN))
    problems.push(`contains ${DEMO_DOMAIN}`);
  return problems;
}

for (const platform of ['ios', 'android']) {
  const directory = join(process.argv[2] ?? '', '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.js'));
  const problems = bundleName ? listProblems(join(directory, bundleName)) : ['is missing'];
  console.log(`The ${platform} bundle ${problems.join(', ') || 'has no development code'}.`);
  if (problems.length > 0) process.exitCode = 1;
}
