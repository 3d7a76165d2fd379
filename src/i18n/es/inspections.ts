import type { inspections as english } from '../en/inspections';

export const inspections: typeof english = {
  errors: {},
  audit: {},
};
