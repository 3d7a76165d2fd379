import { useTranslation } from 'react-i18next';
import { StatusStepper } from '../../../components/ProgressBar';

const STEPS = ['file', 'preview', 'done'] as const;

export function ImportStepper({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  return (
    <StatusStepper
      steps={STEPS.map((name) => t(`admin.imports.steps.${name}`))}
      currentIndex={STEPS.indexOf(step)}
    />
  );
}
