import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { LabelledProgress } from './LabelledProgress';
import { useImportUpload } from './use-import-upload';

interface ImportFileButtonProps {
  label: string;
  onPreviewed: (id: string) => void;
}

/** The button that uploads a file, under the upload's progress or its error. */
export function ImportFileButton({ label, onPreviewed }: ImportFileButtonProps) {
  const { t } = useTranslation();
  const { pickAndUploadFile, uploadedFraction, errorMessage, isUploading } =
    useImportUpload(onPreviewed);
  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {isUploading && (
        <LabelledProgress
          label={t(uploadedFraction < 1 ? 'admin.imports.uploading' : 'admin.imports.checking')}
          value={uploadedFraction}
          total={1}
        />
      )}
      <Button
        icon="folder-open"
        label={label}
        isLoading={isUploading}
        onPress={pickAndUploadFile}
      />
    </>
  );
}
