import type { muster as english } from '../en/muster';

export const muster: typeof english = {
  errors: {},
  audit: {},
};
