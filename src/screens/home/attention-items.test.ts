import { COLLEAGUE, createHome, createProfile, SITE } from '../../../dev/in-memory-server/account';
import { i18next } from '../../i18n';
import { createFormatters } from '../../i18n/formatters';
import { listAttentionItems } from './attention-items';

const formatters = createFormatters(i18next.t, 'en', 'Asia/Kolkata');
const listItems = (fields, queuedInspections = []) =>
  listAttentionItems(createHome(createProfile(), fields), queuedInspections, formatters);

describe('listAttentionItems', () => {
  it('gives a permit the icon of its type', () => {
    const permit = { id: 'permit-1', type: 'hot_work', awaitingClosureConfirmation: true };

    expect(listItems({ permits: { items: [permit] } })).toMatchObject([{ icon: 'flame' }]);
  });

  it('warns of an approved permit whose height check failed', () => {
    const permit = { number: 'PTW-0001', status: 'approved', heightCheckState: 'failed' };

    expect(listItems({ permits: { items: [permit] } })).toMatchObject([
      { tone: 'danger', subtitle: 'PTW-0001 · height check failed, do not work' },
    ]);
  });

  it('leaves out a due inspection that waits in the outbox', () => {
    const due = ['walk', 'fire'].map((templateId) => ({
      templateId,
      templateName: templateId,
      site: SITE,
      dueDate: '2027-03-01',
    }));

    const items = listItems({ inspections: { due } }, [{ templateId: 'walk', siteId: SITE.id }]);

    expect(items).toMatchObject([{ title: 'fire' }]);
  });

  it('names and opens a regularization that awaits approval', () => {
    const summary = {
      date: '2027-02-26',
      requestedIn: '2027-02-26T06:00:00+05:30',
      requestedOut: '2027-02-26T14:00:00+05:30',
      recordedTimes: [],
    };
    const request = { kind: 'regularization', id: 'request-1', requester: COLLEAGUE, summary };

    expect(listItems({ approvals: { items: [request] } })).toMatchObject([
      {
        title: 'Regularization, Friday 26 February',
        action: { payload: { name: 'RegularizationDetail', params: { id: 'request-1' } } },
      },
    ]);
  });
});
