import type { deviations as english } from '../en/deviations';

export const deviations: typeof english = {
  errors: {},
  audit: {},
};
