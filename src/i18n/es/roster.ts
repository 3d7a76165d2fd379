import type { roster as english } from '../en/roster';

export const roster: typeof english = {
  errors: {},
  audit: {},
};
