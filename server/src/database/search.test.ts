import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { pool } from '../../test/test-server.ts';
import { buildSearchCondition } from './search.ts';

it.each([
  ['142', true],
  [' tsk-142 ', true],
  ['TSK0142', true],
  ['valvu', true],
  ['GUARD válvula', true],
  ['50%', true],
  ['143', false],
  ['v%a', false],
  ['v_lvula', false],
  ['v％a', false],
  ['\\', false],
])('search %j matches TSK-0142 "Válvula guard 50%%": %s', async (search, expected) => {
  const { isMatch } = await pool.queryRow(sql`
    SELECT ${buildSearchCondition('t', search, 'TSK')} AS is_match
    FROM (SELECT 'TSK-0142' AS number, normalize_search_text('Válvula guard 50%') AS search_text) t
  `);

  expect(isMatch).toBe(expected);
});
