import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  chooseSite: 'Elige tu centro',
  errors: {},
};
