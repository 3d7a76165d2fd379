import type { observations as english } from '../en/observations';

export const observations: typeof english = {
  title: 'Observación',
  report: 'Nueva observación',
  kinds: { safe: 'Seguro', unsafe: 'Inseguro' },
  categories: {
    ppe: 'Equipo de protección',
    housekeeping: 'Orden y limpieza',
    work_at_height: 'Trabajo en altura',
    tools_equipment: 'Herramientas y equipos',
    lifting: 'Izaje',
    electrical: 'Electricidad',
    fire: 'Incendios',
    leaks_chemicals: 'Fugas y químicos',
    vehicles: 'Vehículos',
    procedures: 'Procedimiento',
    other: 'Otro',
  },
  anonymous: 'Anónima',
  fields: { category: 'Categoría', observedAt: 'Cuándo' },
  list: {
    search: 'Buscar en las notas',
    mine: 'Mías',
    action: 'Acción',
    withAction: 'Con acción',
    withoutAction: 'Aún sin acción',
    actionsDone: 'Acciones hechas',
    emptyTitle: 'No hay observaciones',
    emptyMessage:
      'Cuenta lo que veas seguro o inseguro en el centro. Las anónimas no aparecen como tuyas.',
  },
  views: { list: 'Lista', map: 'Mapa' },
  map: {
    showList: 'Ver la lista',
    count: '{{kind}}: {{count, number}}',
    tapPin: 'Toca un punto para ver su observación.',
    truncated: 'Solo se muestran las más recientes. Acorta el periodo para ver el resto.',
    unavailableTitle: 'No se puede mostrar el mapa',
    unavailableMessage: 'Cada observación de la lista tiene sus coordenadas.',
  },
  form: {
    kind: '¿Qué viste?',
    category: '¿De qué se trata?',
    note: 'Nota (opcional)',
    anonymous: 'Enviar de forma anónima',
    anonymousHint: 'No se guardan ni tu nombre ni la hora.',
    anonymousExplanation:
      'Nadie puede consultar quién la envió, ni siquiera un administrador. Se guardan la fecha, el lugar, tu nota y tus fotos, así que no aparezcas en ellas. No sabrás en qué queda.',
    submit: 'Enviar observación',
    submitAnonymously: 'Enviar sin mi nombre',
    sent: 'Observación enviada. Gracias.',
  },
  detail: {
    anonymousNote: 'No se guardan ni el nombre ni la hora.',
    delayed: 'La hora es la del reloj del teléfono. Recibida: {{receivedAt}}.',
  },
  errors: {
    OBSERVATION_NOT_UNSAFE: 'Solo una observación insegura puede tener una acción correctiva.',
    PHOTO_NOT_ANONYMOUS: 'Una foto ya se envió con tu nombre. Quítala y hazla de nuevo.',
  },
  audit: {
    observation: {
      actions: {
        reported: '{{name}} la envió',
        reportedAnonymously: 'Enviada de forma anónima',
        actionAdded: '{{name}} añadió una acción',
      },
    },
  },
};
