import type { safetyRecords as english } from '../en/safety-records';

export const safetyRecords: typeof english = {
  correctiveActions: {
    title: 'Acciones correctivas',
    add: 'Añadir acción',
    formTitle: 'Acción correctiva',
    none: 'Aún no hay acciones',
    noneHint: 'Encarga la solución a alguien, con fecha límite.',
    what: '¿Qué hay que hacer?',
    details: 'Detalles (opcional)',
    assignee: '¿Quién lo hace?',
    added: 'Acción añadida',
  },
  severityLabel: '{{severity}} · {{name}}',
  severities: { '1': 'Mínimo', '2': 'Leve', '3': 'Moderado', '4': 'Grave', '5': 'Crítico' },
  commentSent: 'Comentario añadido',
  onlyOnThisPhone: 'Nadie más puede verlo todavía. Se enviará cuando haya señal.',
  reporter: 'Informante',
  type: 'Tipo',
  openActions_one: '{{count}} acción abierta',
  openActions_other: '{{count}} acciones abiertas',
};
