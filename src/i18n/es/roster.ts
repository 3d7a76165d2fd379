import type { roster as english } from '../en/roster';

export const roster: typeof english = {
  shift: 'Turno',
  off: 'Libre',
  dayOff: 'Descanso',
  notSet: 'Sin asignar',
  onLeave: 'Ausencia',
  halfDayLeave: 'Medio día de ausencia',
  otherSite: 'Asignado por otro centro',
  unsaved: 'Sin guardar',
  clear: 'Borrar',
  editHint: 'Elige un turno y toca los días.',
  totals: 'Personas por turno',
  dayTotals:
    '{{date}}: {{A}} en A, {{B}} en B, {{C}} en C, {{off}} de descanso, {{leave}} de ausencia',
  save_one: 'Guardar {{count}} cambio',
  save_other: 'Guardar {{count}} cambios',
  discardMessage: 'Los turnos que has puesto aún no están guardados.',
  changed_one: 'Cuadrante cambiado para {{count}} persona.',
  changed_other: 'Cuadrante cambiado para {{count}} personas.',
  unchanged: 'No había nada que cambiar.',
  skipped_one: 'Se mantiene {{count}} día asignado por otro centro.',
  skipped_other: 'Se mantienen {{count}} días asignados por otro centro.',
  overwriteMessage_one:
    'Sustituye los turnos de {{count}} persona, que recibirá aviso de los cambios.',
  overwriteMessage_other:
    'Sustituye los turnos de {{count}} personas, que recibirán aviso de los cambios.',
  nextShift: 'Próximo turno',
  endsIn: 'Termina en {{duration}}',
  nextSevenDays: 'Próximos 7 días',
  noShiftsTitle: 'No tienes turnos próximos',
  noShiftsMessage: 'Recibirás un aviso cuando tu supervisor te ponga en el cuadrante.',
  copy: {
    title: 'Copiar la semana anterior',
    description: 'Repite en esta semana los turnos de la anterior',
    confirmTitle: '¿Copiar la semana anterior en esta?',
    confirm: 'Copiar',
  },
  pattern: {
    title: 'Aplicar un patrón',
    description: 'Repite una serie de turnos varias semanas',
    label: 'Patrón',
    empty: 'Toca un turno para cada día, en orden.',
    removeDay: 'Quitar',
    presets: {
      fiveDays: '5 y 2 libres',
      sixDays: '6 y 1 libre',
      rotation: 'Rotativo',
    },
    people: 'Personas',
    selectAll: 'Elegir a todos ({{total}})',
    from: 'Primer día',
    length: 'Repetir durante',
    weeks_one: '{{count}} semana',
    weeks_other: '{{count}} semanas',
    summary: 'El patrón sustituye sus turnos del {{from}} al {{to}}.',
    confirmTitle: '¿Aplicar este patrón?',
    submit: 'Aplicar al cuadrante',
  },
  audit: {
    roster: {
      actions: {
        updated: '{{name}} cambió el cuadrante',
      },
      fields: {
        user: 'Persona',
        shift: 'Turno',
      },
      values: {
        shift: {
          off: 'Descanso',
        },
      },
    },
  },
  errors: {},
};
