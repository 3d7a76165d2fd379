import type { manpower as english } from '../en/manpower';

export const manpower: typeof english = {
  errors: {},
  audit: {},
};
