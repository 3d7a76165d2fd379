import type { search as english } from '../en/search';

export const search: typeof english = {
  introTitle: 'Encuentra un registro o una persona',
  introMessage:
    'Tareas, incidentes, permisos, inspecciones, andamios y más. Escribe una palabra, un nombre o un número como PTW-0087.',
  noResultsHint:
    'Prueba con otras palabras o un número. Solo aparece aquello a lo que tienes acceso.',
  truncated: 'Estos son los {{limit}} primeros. Añade una palabra para afinar la búsqueda.',
  disabledUser: 'Cuenta desactivada',
  unknownStatus: 'Estado desconocido',
  groups: {
    task: 'Tareas',
    incident: 'Incidentes',
    permit: 'Permisos de trabajo',
    inspection: 'Inspecciones',
    scaffold: 'Andamios',
    jha: 'AST',
    deviation: 'Desviaciones',
    observation: 'Observaciones',
    user: 'Personas',
  },
  dates: {
    task: 'Plazo: {{date}}',
    incident: 'Ocurrió el {{date}}',
    permit: 'Inicio: {{date}}',
    inspection: 'Enviada el {{date}}',
    scaffold: 'Registrado el {{date}}',
    jha: 'Redactado el {{date}}',
    deviation: 'Caducidad: {{date}}',
    observation: 'Vista el {{date}}',
  },
};
