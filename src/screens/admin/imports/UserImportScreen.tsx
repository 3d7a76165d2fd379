import { useTranslation } from 'react-i18next';
import { getUserImportTemplate } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../../../components/SummaryCard';
import { useExport } from '../../../features/export/use-export';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { ImportFileButton } from './ImportFileButton';
import { ImportStepper } from './ImportStepper';

const RULES = [
  { name: 'columns', icon: 'list' },
  { name: 'updates', icon: 'sync' },
  { name: 'balances', icon: 'sunny' },
  { name: 'preview', icon: 'eye' },
] as const;

export function UserImportScreen({ navigation }: ScreenProps<'UserImport'>) {
  const { t } = useTranslation();
  const { sites } = useUser();
  const { exportCsv, isExporting } = useExport();

  return (
    <Screen
      footer={
        <ImportFileButton
          label={t('admin.imports.chooseFile')}
          onPreviewed={(id) => navigation.replace('UserImportPreview', { id })}
        />
      }
    >
      <SummaryCard
        leading={<IconTile name="download" tone="info" size={SUMMARY_ICON_SIZE} />}
        title={t('admin.imports.heading')}
        subtitle={t('admin.imports.formats')}
      >
        <ImportStepper step="file" />
        <Button
          variant="secondary"
          icon="share-outline"
          isCompact
          label={t('admin.imports.shareTemplate')}
          isLoading={isExporting}
          onPress={() => exportCsv(t('admin.imports.templateFileName'), getUserImportTemplate)}
        />
      </SummaryCard>
      {sites.length === 0 && (
        <Notice
          tone="warning"
          message={t('admin.sites.addFirst')}
          onPress={() => navigation.navigate('SiteForm')}
        />
      )}
      <Section title={t('admin.imports.howItWorks')}>
        <RowGroup>
          {RULES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`admin.imports.rules.${name}`)}
              subtitle={t(`admin.imports.ruleHints.${name}`)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon="person-add"
          title={t('admin.imports.addOne')}
          onPress={() => navigation.navigate('UserForm')}
        />
      </RowGroup>
    </Screen>
  );
}
