import '../../i18n';
import { describeAuditEvent } from './audit-wording';

describe('describeAuditEvent', () => {
  it.each([
    [null, 'Welder', 'Trade: Welder'],
    ['Rigger', 'Welder', 'Trade: Rigger → Welder'],
    ['Rigger', null, 'Trade: Rigger → None'],
  ])('words a change from %s to %s', (from, to, expected) => {
    const event = { action: 'updated', actor: null, changes: [{ field: 'trade', from, to }] };

    expect(describeAuditEvent('user', event, {}).changeLines).toEqual([expected]);
  });
});
