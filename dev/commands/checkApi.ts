/** Fails if the OpenAPI file or the generated types lag behind the server. */

import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.yaml', 'src/state/api/schema.ts'];

const previousTexts = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run -s generate:api', { stdio: 'inherit' });
const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousTexts[index],
);

if (outdatedPaths.length > 0) {
  console.error(`Outdated and now regenerated: ${outdatedPaths.join(', ')}. Commit the result.`);
  process.exit(1);
}
