import type { headcount as english } from '../en/headcount';

export const headcount: typeof english = {
  live: 'En directo · {{time}}',
  siteTotal: '{{site}}: {{total}} en el centro',
  peopleOnSite_one: 'persona en el centro',
  peopleOnSite_other: 'personas en el centro',
  byShift: 'En el centro por turno',
  running: 'Ahora',
  progress: '{{total}} en el centro, {{rostered}} con turno',
  missedClockOuts_one: '{{count}} salida sin fichar',
  missedClockOuts_other: '{{count}} salidas sin fichar',
  missedClockOutsHint: 'No cuentan como presentes',
  missedClockOutsNotice:
    'Estas personas ficharon la entrada, pero no la salida. No cuentan como presentes.',
  notOnSite: 'No está en el centro',
  type: 'Tipo',
  types: {
    employee: 'Empleados',
    contractor: 'Contratistas',
  },
  groups: {
    on_site: 'En el centro',
    rostered: 'Con turno',
    missed_clock_out: 'Salidas sin fichar',
  },
  emptyTitle: 'Aquí no hay nadie',
  emptyMessages: {
    on_site: 'Las personas aparecen aquí al fichar la entrada.',
    rostered: 'Nadie tiene el turno actual en el cuadrante.',
    missed_clock_out: 'Todos los que se fueron ficharon la salida.',
  },
  errors: {},
};
