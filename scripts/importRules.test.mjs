// Shows that ESLint refuses each import that would run the wrong way.
import {ESLint} from 'eslint';
import assert from 'node:assert/strict';
import {test} from 'node:test';

const eslint = new ESLint();

async function refusals(filePath, source) {
  const [{messages}] = await eslint.lintText(`export * from '${source}';\n`, {filePath});
  return messages.filter(({ruleId}) => /no-restricted-(imports|paths)/.test(ruleId));
}

for (const [what, file, source] of [
  ['a component importing a feature', 'components/A.tsx', '../features/timer/TimerScreen'],
  ['the store importing a feature', 'app/a.ts', '../features/pro/proSlice'],
  ['a feature importing the navigation', 'features/care/A.tsx', '../../navigation/HomeScreen'],
  ['a feature importing one above it', 'features/sensor/A.tsx', '../aging/AgingSection'],
  ['a rule importing a screen', 'data/care/aRules.ts', '../../features/care/TasksSection'],
  ['a feature’s rule importing its screen', 'features/stats/aRules.ts', './StatsTab'],
  ['a write importing React', 'data/care/aWrites.ts', 'react'],
  ['a feature importing SQLite', 'features/care/a.ts', 'expo-sqlite'],
  ['a feature opening SQLite', 'features/care/a.ts', '../../services/sqlite/connection'],
  ['a feature making a repository', 'features/care/a.ts', '../../data/database/sqliteRepository'],
  ['a service importing a fake', 'services/files/a.ts', './fakeFileStore'],
  ['a service importing another’s package', 'services/files/a.ts', 'expo-iap'],
  ['a service importing the data', 'services/files/a.ts', '../../data/database/tables'],
  ['the app importing a memory twin', 'data/care/a.ts', './memoryCareQueries'],
]) {
  test(`refuses ${what}`, async () => {
    assert.notDeepEqual(await refusals(`src/${file}`, source), []);
  });
}

for (const [what, file, source] of [
  ['a feature importing one below it', 'features/aging/A.tsx', '../photos/Photo'],
  ['a service importing its own package', 'services/billing/a.ts', 'expo-iap'],
]) {
  test(`allows ${what}`, async () => {
    assert.deepEqual(await refusals(`src/${file}`, source), []);
  });
}
