import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewImportMutation } from '../../../api/user-imports';
import { getErrorMessage, useReportError } from '../../../features/error-messages';
import { useServices } from '../../../services/services';

const MAX_FILE_MB = 10;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** Picks a file and uploads it for a preview. `onPreviewed` receives the id of the import. */
export function useImportUpload(onPreviewed: (id: string) => void) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const reportError = useReportError();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const previewImport = usePreviewImportMutation(setUploadedFraction);

  async function pickAndUploadFile() {
    try {
      const document = await documentPicker.pickDocument();
      if (!document) return;
      if ((document.sizeBytes ?? 0) > MAX_FILE_BYTES)
        return setErrorMessage(t('admin.imports.fileTooLarge', { maximum: MAX_FILE_MB }));
      setErrorMessage(undefined);
      setUploadedFraction(0);
      onPreviewed((await previewImport.mutateAsync(document.file)).id);
    } catch (error) {
      reportError(error);
      setErrorMessage(getErrorMessage(error));
    }
  }

  return {
    pickAndUploadFile,
    uploadedFraction,
    errorMessage,
    isUploading: previewImport.isPending,
  };
}
