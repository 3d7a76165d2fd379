import { useTranslation } from 'react-i18next';
import type { RequestOptions } from '../../api/client';
import { IconButton } from '../../components/Button';
import { useExport } from './use-export';

interface ExportCsvButtonProps {
  /** The file name without its date and extension. */
  baseName: string;
  /** Passes `options` to a generated export function. */
  download: (options: RequestOptions) => Promise<unknown>;
}

/** The header button that exports a list. */
export function ExportCsvButton({ baseName, download }: ExportCsvButtonProps) {
  const { t } = useTranslation();
  const { exportCsv, isExporting } = useExport();
  return (
    <IconButton
      icon="share-outline"
      label={t('common.exportCsv')}
      isLoading={isExporting}
      onPress={() => exportCsv(baseName, download)}
    />
  );
}
