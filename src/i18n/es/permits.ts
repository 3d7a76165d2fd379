import type { permits as english } from '../en/permits';

export const permits: typeof english = {
  errors: {},
  audit: {},
};
