export const headcount = {
  live: 'Live · {{time}}',
  siteTotal: '{{site}}: {{total}} on site',
  peopleOnSite_one: 'person on site',
  peopleOnSite_other: 'people on site',
  byShift: 'On site by shift',
  running: 'Now',
  progress: '{{total}} on site, {{rostered}} rostered',
  missedClockOuts_one: '{{count}} missed clock-out',
  missedClockOuts_other: '{{count}} missed clock-outs',
  missedClockOutsHint: 'Not counted as on site',
  missedClockOutsNotice:
    'These people clocked in and never clocked out. They are not counted as on site.',
  notOnSite: 'Not on site',
  type: 'Type',
  types: {
    employee: 'Employees',
    contractor: 'Contractors',
  },
  groups: {
    on_site: 'On site',
    rostered: 'Rostered',
    missed_clock_out: 'Missed clock-outs',
  },
  emptyTitle: 'Nobody here',
  emptyMessages: {
    on_site: 'People appear here as they clock in.',
    rostered: 'Nobody is on the roster for the current shift.',
    missed_clock_out: 'Everybody who left has clocked out.',
  },
  errors: {},
};
