import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAdminDashboardQuery,
  useProcessSafetyDashboardQuery,
  useSafetyDashboardQuery,
  type DashboardFilters,
} from '../../api/dashboards';
import { DashboardLayout } from './DashboardLayout';
import { describeAdminDashboard } from './describe-admin';
import { describeProcessSafetyDashboard } from './describe-process-safety';
import { describeSafetyDashboard } from './describe-safety';

const DEFAULT_FILTERS: DashboardFilters = { period: 'last6Months' };

export function SafetyDashboardScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const query = useSafetyDashboardQuery(filters);
  return (
    <DashboardLayout
      title={t('modules.safetyDashboard')}
      fileName="safety-dashboard"
      query={query}
      describe={describeSafetyDashboard}
      filters={filters}
      onFiltersChange={setFilters}
    />
  );
}

export function ProcessSafetyDashboardScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const query = useProcessSafetyDashboardQuery(filters);
  return (
    <DashboardLayout
      title={t('modules.processSafetyDashboard')}
      fileName="process-safety-dashboard"
      query={query}
      describe={describeProcessSafetyDashboard}
      filters={filters}
      onFiltersChange={setFilters}
    />
  );
}

export function AdminDashboardScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const query = useAdminDashboardQuery(filters);
  return (
    <DashboardLayout
      title={t('modules.adminDashboard')}
      fileName="admin-dashboard"
      query={query}
      describe={describeAdminDashboard}
      filters={filters}
      onFiltersChange={setFilters}
    />
  );
}
