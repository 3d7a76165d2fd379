import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import type { PdfDocument } from './pdf-document';
import { useExport } from './use-export';

/** The header button that shares a record as a PDF. */
export function PdfExportButton({ buildDocument }: { buildDocument: () => PdfDocument }) {
  const { t } = useTranslation();
  const { exportPdf, isExporting } = useExport();
  return (
    <IconButton
      icon="share-outline"
      label={t('common.exportPdf')}
      isLoading={isExporting}
      onPress={() => exportPdf(buildDocument())}
    />
  );
}
