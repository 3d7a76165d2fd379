import { useTranslation } from 'react-i18next';
import { FilterPill } from '../../components/FilterPill';
import { useUser } from '../../store/session-store';
import { createRecordOptions } from '../options';

interface SiteFilterPillProps {
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

/** Renders nothing for a user with one site. */
export function SiteFilterPill({ siteId, onChange }: SiteFilterPillProps) {
  const { t } = useTranslation();
  const { sites } = useUser();
  if (sites.length < 2) return null;
  const options = createRecordOptions(sites);
  return (
    <FilterPill
      icon="business-outline"
      label={t('common.allSites')}
      options={options}
      value={siteId}
      onChange={onChange}
    />
  );
}
