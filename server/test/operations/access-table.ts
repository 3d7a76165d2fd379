import { readFileSync } from 'node:fs';

const USER_NAMES = [
  'owner',
  'worker',
  'supervisor',
  'officer',
  'manager',
  'admin',
  'otherSite',
  'otherOrg',
  'disabled',
  'noSession',
];

function parseRow(line) {
  const [operationId, ...cells] = line.split(/\s+/);
  const moduleId = cells.pop();
  return {
    operationId,
    moduleId: moduleId === '-' ? null : moduleId,
    resultByUser: Object.fromEntries(USER_NAMES.map((name, index) => [name, cells[index]])),
    permittedUserName: USER_NAMES[cells.indexOf('ok')],
  };
}

export const accessRows = readFileSync(new URL('access-table.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map(parseRow);
