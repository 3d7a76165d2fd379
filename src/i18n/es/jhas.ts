import type { jhas as english } from '../en/jhas';

export const jhas: typeof english = {
  errors: {},
  audit: {},
};
