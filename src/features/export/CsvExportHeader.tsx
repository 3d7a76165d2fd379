import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestOptions } from '../../api/client';
import { IconButton } from '../../components/Button';
import { HeaderActions } from '../../components/HeaderActions';
import { useExport } from './use-export';

interface CsvExportHeaderProps {
  /** The file name without its date and extension. */
  baseName: string;
  /** Passes `options` to a generated export function. */
  download: (options: RequestOptions) => Promise<unknown>;
  /** Other header buttons, which come first. */
  children?: ReactNode;
}

/** Puts a list's CSV button into the screen's header. */
export function CsvExportHeader({ baseName, download, children }: CsvExportHeaderProps) {
  const { t } = useTranslation();
  const { exportCsv, isExporting } = useExport();
  return (
    <HeaderActions>
      {children}
      <IconButton
        icon="share-outline"
        label={t('common.exportCsv')}
        isLoading={isExporting}
        onPress={() => exportCsv(baseName, download)}
      />
    </HeaderActions>
  );
}
