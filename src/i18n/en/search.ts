export const search = {
  introTitle: 'Find any record or person',
  introMessage:
    'Tasks, incidents, permits, inspections, scaffolds and more. Type a word, a name, or a number such as PTW-0087.',
  noResultsHint: 'Try other words or a number. You only find what you have access to.',
  truncated: 'These are the first {{limit}}. Add a word to narrow the search.',
  disabledUser: 'Account disabled',
  groups: {
    task: 'Tasks',
    incident: 'Incidents',
    permit: 'Permits',
    inspection: 'Inspections',
    scaffold: 'Scaffolds',
    jha: 'JHAs',
    deviation: 'Deviations',
    observation: 'Observations',
    user: 'People',
  },
  dates: {
    task: 'Due {{date}}',
    incident: 'Happened {{date}}',
    permit: 'Start {{date}}',
    inspection: 'Submitted {{date}}',
    scaffold: 'Registered {{date}}',
    jha: 'Written {{date}}',
    deviation: 'Expiry {{date}}',
    observation: 'Seen {{date}}',
  },
};
