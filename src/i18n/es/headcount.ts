import type { headcount as english } from '../en/headcount';

export const headcount: typeof english = {
  errors: {},
  audit: {},
};
