import type { tasks as english } from '../en/tasks';

export const tasks: typeof english = {
  task: 'Tarea',
  correctiveAction: 'Acción correctiva',
  needsReassignment: 'Hay que reasignar',
  status: { open: 'Abierta', in_progress: 'En curso', done: 'Hecha', verified: 'Verificada' },
  priority: { low: 'Baja', medium: 'Media', high: 'Alta' },
  priorityBadge: { low: 'Prioridad baja', medium: 'Prioridad media', high: 'Prioridad alta' },
  source: {
    manual: 'Creada a mano',
    incident: 'Incidente',
    inspection: 'Inspección',
    observation: 'Observación',
  },
  due: {
    overdue_one: '{{count}} día de retraso',
    overdue_other: '{{count}} días de retraso',
    today: 'Para hoy',
    tomorrow: 'Para mañana',
    weekdayPattern: "'Para el' EEEE",
    onDate: 'Para el {{date}}',
  },
  errors: {
    TASK_REASON_REQUIRED: 'Indica un motivo, porque es una acción correctiva.',
    UPLOAD_MISSING: 'Una foto no llegó al servidor. Quítala y añádela de nuevo.',
    TOO_MANY_PHOTOS: 'Un registro admite 20 fotos como máximo.',
    NOT_AN_IMAGE: 'Ese archivo no es una foto. Usa una imagen JPEG, PNG o WebP.',
    IMAGE_TOO_LARGE: 'Esa foto es demasiado grande. El límite es de 50 megapíxeles.',
  },
  audit: {},
};
