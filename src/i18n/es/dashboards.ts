import type { dashboards as english } from '../en/dashboards';

export const dashboards: typeof english = {
  errors: {},
  audit: {},
};
