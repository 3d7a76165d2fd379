import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Avisos',
  bell: 'Avisos, {{count}} sin leer',
  unread: 'Sin leer',
  urgent: 'Urgente',
  urgentChannel: 'Paradas de trabajo y emergencias',
  markAllRead: 'Marcar todo como leído',
  allRead: 'Todos los avisos están leídos',
  emptyTitle: 'Aún no hay avisos',
  emptyMessage: 'Aquí aparecen decisiones, tareas nuevas y novedades de seguridad.',
  kind: 'Tipo',
  kinds: {
    approvals: 'Solicitudes y decisiones',
    attendance: 'Turnos y asistencia',
    tasks: 'Tareas y acciones',
    safety: 'Informes de seguridad',
    permits: 'Permisos de trabajo',
    muster: 'Evacuaciones',
  },
};
