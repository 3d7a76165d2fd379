import i18next from 'i18next';
import type { GasTest, HeightCheck, Permit } from '../../../api/generated/lanyard.schemas';
import type { PdfDocument, PdfSection } from '../../../features/export/pdf-document';
import { buildTimelineSection } from '../../../features/export/timeline-section';
import { formatCoordinates } from '../../../features/location/SiteMap';
import type { Formatters } from '../../../i18n/formatters';
import { formatGasValue, GAS_READING_NAMES } from '../checks/gas-readings';
import type { PermitPhase } from '../permit-state';
import { describeSuspensionEvents, formatPermitTypes, formatUserNames } from '../permit-wording';

function formatCheckOutcome(check: GasTest | HeightCheck, formatters: Formatters): string {
  const outcome = i18next.t(check.passed ? 'permits.checks.passed' : 'permits.checks.failed');
  return `${outcome} · ${check.recorder.displayName} · ${formatters.formatFullDateTime(check.capturedAt)}`;
}

function buildGasTestSection(tests: GasTest[], formatters: Formatters): PdfSection {
  return {
    heading: i18next.t('permits.gas.history'),
    table: {
      headings: [
        i18next.t('permits.gas.title'),
        ...GAS_READING_NAMES.map((name) => i18next.t(`permits.gas.readings.${name}`)),
      ],
      rows: tests.map((test) => [
        formatCheckOutcome(test, formatters),
        ...GAS_READING_NAMES.map((name) => formatGasValue(name, test[name], formatters)),
      ]),
    },
  };
}

function buildHeightCheckSection(check: HeightCheck, formatters: Formatters): PdfSection {
  return {
    heading: i18next.t('permits.height.title'),
    text: [formatCheckOutcome(check, formatters), check.comment].filter(Boolean).join('\n'),
    facts: [
      ...check.checks.map(({ label, ok, comment }): [string, string] => [
        i18next.t(`permits.height.checks.${label}.name`),
        [i18next.t(ok ? 'permits.height.results.ok' : 'permits.height.results.failed'), comment]
          .filter(Boolean)
          .join(' · '),
      ]),
      ...check.declarations.map(({ user, fitness }): [string, string] => [
        user.displayName,
        i18next.t(`permits.height.fitness.${fitness}`),
      ]),
    ],
  };
}

export function buildPermitPdf(
  permit: Permit,
  phase: PermitPhase,
  formatters: Formatters,
): PdfDocument {
  const { formatFullDateTime } = formatters;
  return {
    fileName: permit.number,
    title: `${permit.number} · ${permit.title}`,
    subtitle: `${formatPermitTypes(permit)} · ${i18next.t(`permits.phases.${phase}`)}`,
    sections: [
      {
        text: permit.description,
        facts: [
          [i18next.t('common.site'), permit.site.name],
          [i18next.t('location.title'), `${permit.location} (${formatCoordinates(permit)})`],
          [i18next.t('permits.fields.start'), formatFullDateTime(permit.start)],
          [i18next.t('permits.fields.end'), formatFullDateTime(permit.end)],
          [i18next.t('permits.fields.hazards'), permit.hazards.join('\n')],
          [i18next.t('permits.fields.crew'), formatUserNames(permit.crew)],
          [i18next.t('permits.fields.attendant'), permit.attendant?.displayName],
          [i18next.t('permits.fields.fireWatch'), permit.fireWatch?.displayName],
          [
            i18next.t('permits.fields.jha'),
            permit.jha && `${permit.jha.number} · ${permit.jha.job}`,
          ],
          [
            i18next.t('permits.fields.scaffolds'),
            permit.scaffolds.map(({ tag }) => tag).join(', '),
          ],
          [
            i18next.t('permits.gas.title'),
            permit.gasTestWaived ? i18next.t('permits.gas.waived') : null,
          ],
          [i18next.t('permits.fields.requester'), permit.requester.displayName],
          [
            i18next.t('permits.fields.approver'),
            phase === 'rejected' ? null : permit.approver?.displayName,
          ],
          [i18next.t('permits.fields.closureConfirmer'), permit.closureConfirmer?.displayName],
        ],
      },
      buildGasTestSection(permit.gasTests, formatters),
      ...permit.heightChecks.map((check) => buildHeightCheckSection(check, formatters)),
      buildTimelineSection('permit', describeSuspensionEvents(permit.auditEvents), formatters),
    ],
  };
}
