import type { scaffolds as english } from '../en/scaffolds';

export const scaffolds: typeof english = {
  errors: {},
  audit: {},
};
