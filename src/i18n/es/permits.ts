import type { permits as english } from '../en/permits';

export const permits: typeof english = {
  types: {
    general: 'Trabajo general',
    hot_work: 'Trabajo en caliente',
    work_at_height: 'Trabajo en altura',
    confined_space: 'Espacio confinado',
  },
  errors: {},
  audit: {},
};
