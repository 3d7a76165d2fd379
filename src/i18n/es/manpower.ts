import type { manpower as english } from '../en/manpower';

export const manpower: typeof english = {
  search: 'Nombre, empresa u oficio',
  people: 'Personas',
  onSite: 'En el centro',
  onLeave: 'Ausente',
  contractors: 'Contratistas',
  views: {
    people: 'Personas',
    companies: 'Empresas',
    trades: 'Oficios',
  },
  myTeam: 'Mi equipo',
  type: 'Tipo',
  shift: 'Turno',
  off: 'Día libre',
  ownStaff: 'Personal propio',
  noTrade: 'Sin oficio',
  onSiteOf: '{{onSiteCount, number}} de {{userCount, number}} en el centro',
  since: 'En el centro desde las {{time}}',
  emptyTitle: 'Aún no hay nadie',
  emptyMessage: 'Las personas aparecen cuando un administrador las añade a tu centro.',
};
