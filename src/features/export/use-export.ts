import { useState } from 'react';
import type { RequestOptions } from '../../api/client';
import { fetchPhotoDataUri } from '../../api/photos';
import { useServices } from '../../services/services';
import { useUser } from '../../store/session-store';
import { useShowError } from '../error-messages';
import { useFormatters } from '../use-formatters';
import { buildPdfHtml, type PdfDocument } from './pdf-document';

/** Exports through the share sheet. Both functions show their own errors. */
export function useExport() {
  const { sharing } = useServices();
  const { organization } = useUser();
  const { getToday, formatFullDateTime } = useFormatters();
  const showError = useShowError();
  const [isExporting, setIsExporting] = useState(false);

  function runExport(share: () => Promise<void>): Promise<void> {
    setIsExporting(true);
    return share()
      .catch(showError)
      .finally(() => setIsExporting(false));
  }

  /** `download` passes `options` to a generated export function. The file name ends with `period`. */
  function exportCsv(
    baseName: string,
    download: (options: RequestOptions) => Promise<unknown>,
    period = getToday(),
  ) {
    return runExport(async () => {
      const content = (await download({ responseType: 'arraybuffer' })) as ArrayBuffer;
      await sharing.shareCsv(`${baseName}-${period}.csv`, new Uint8Array(content));
    });
  }

  function exportPdf(document: PdfDocument) {
    return runExport(async () => {
      const photoDataUris = new Map<string, string>();
      for (const photoId of document.sections.flatMap(
        (section) => (section && section.photoIds) || [],
      )) {
        photoDataUris.set(photoId, await fetchPhotoDataUri(photoId));
      }
      const byline = `${organization.name} · ${formatFullDateTime(Date.now())}`;
      await sharing.sharePdf(
        `${document.fileName}.pdf`,
        buildPdfHtml(document, byline, photoDataUris),
      );
    });
  }

  return { exportCsv, exportPdf, isExporting };
}
