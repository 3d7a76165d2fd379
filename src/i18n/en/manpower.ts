export const manpower = {
  search: 'Name, company or trade',
  people: 'People',
  onSite: 'On site',
  contractors: 'Contractors',
  views: {
    people: 'People',
    companies: 'Companies',
    trades: 'Trades',
  },
  ownStaff: 'Own staff',
  noTrade: 'No trade given',
  onSiteOf: '{{onSiteCount, number}} of {{userCount, number}} on site',
  emptyTitle: 'Nobody here yet',
  emptyMessage: 'People appear once an administrator adds them to your site.',
};
