import { useTranslation } from 'react-i18next';
import type { RequestOptions } from '../../api/client';
import { IconButton } from '../../components/Button';
import { HeaderActions } from '../../components/HeaderActions';
import { useExport } from '../export/use-export';

interface CsvExportHeaderProps {
  baseName: string;
  download: (options: RequestOptions) => Promise<unknown>;
}

/** Puts a list's CSV button into the screen's header. */
export function CsvExportHeader({ baseName, download }: CsvExportHeaderProps) {
  const { t } = useTranslation();
  const { exportCsv, isExporting } = useExport();
  return (
    <HeaderActions>
      <IconButton
        icon="share-outline"
        label={t('common.exportCsv')}
        isLoading={isExporting}
        onPress={() => exportCsv(baseName, download)}
      />
    </HeaderActions>
  );
}
