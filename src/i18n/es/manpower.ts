import type { manpower as english } from '../en/manpower';

export const manpower: typeof english = {
  search: 'Nombre, empresa u oficio',
  people: 'Personas',
  onSite: 'En el centro',
  contractors: 'Contratistas',
  views: {
    people: 'Personas',
    companies: 'Empresas',
    trades: 'Oficios',
  },
  ownStaff: 'Personal propio',
  noTrade: 'Sin oficio',
  onSiteOf: '{{onSiteCount, number}} de {{userCount, number}} en el centro',
  emptyTitle: 'Aún no hay nadie',
  emptyMessage: 'Las personas aparecen cuando un administrador las añade a tu centro.',
};
