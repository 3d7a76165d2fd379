import { SITE } from '../../../dev/in-memory-server/account';
import { buildNewIncident, createReportValues } from './incident-report';
import { buildInjuredPersonEdit, InjuredEntriesSchema } from './injured-entries';

const VISITOR = { userId: null, name: 'Joseph Mathew', outcome: 'lost_time', dayCount: '4' };

describe('buildNewIncident', () => {
  it('sends an occurredAt that the user changed', () => {
    const occurredAt = '2027-01-05T03:00:00.000Z';

    expect(buildNewIncident({ ...createReportValues(SITE, 'Spill'), occurredAt })).toMatchObject({
      occurredAt,
    });
  });
});

describe('injured entries', () => {
  it.each(['1.5', '-1', '3651'])('reject dayCount %s', (dayCount) => {
    expect(InjuredEntriesSchema.safeParse([{ ...VISITOR, dayCount }]).success).toBe(false);
  });

  it('drop dayCount for an outcome without days', () => {
    expect(buildInjuredPersonEdit({ ...VISITOR, outcome: 'first_aid' })).toEqual({
      visitorName: 'Joseph Mathew',
      outcome: 'first_aid',
      dayCount: null,
    });
  });
});
