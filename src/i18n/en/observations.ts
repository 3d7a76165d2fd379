export const observations = {
  title: 'Observation',
  report: 'Report an observation',
  kinds: { safe: 'Safe', unsafe: 'Unsafe' },
  categories: {
    ppe: 'Protective equipment',
    housekeeping: 'Housekeeping',
    work_at_height: 'Work at height',
    tools_equipment: 'Tools and equipment',
    lifting: 'Lifting',
    electrical: 'Electrical',
    fire: 'Fire safety',
    leaks_chemicals: 'Leaks and chemicals',
    vehicles: 'Vehicles',
    procedures: 'Procedures',
    other: 'Other',
  },
  anonymous: 'Anonymous',
  fields: { category: 'Category', observedAt: 'When' },
  list: {
    search: 'Search the notes',
    mine: 'Mine',
    action: 'Action',
    withAction: 'Has an action',
    withoutAction: 'No action yet',
    actionsDone: 'Actions done',
    emptyTitle: 'No observations',
    emptyMessage:
      'Tell the site about anything safe or unsafe that you see. Your anonymous ones are not listed as yours.',
  },
  views: { list: 'List', map: 'Map' },
  map: {
    showList: 'Show the list',
    count: '{{kind}}: {{count, number}}',
    tapPin: 'Tap a pin to see its observation.',
    truncated: 'Only the newest are shown. Narrow the period to see the rest.',
    unavailableTitle: 'The map cannot be shown',
    unavailableMessage: 'Each observation in the list has its coordinates.',
  },
  form: {
    kind: 'What did you see?',
    category: 'What is it about?',
    note: 'Note (optional)',
    anonymous: 'Send anonymously',
    anonymousHint: 'Your name and the time of day are not stored.',
    anonymousExplanation:
      'Nobody can look up who sent it, not even an administrator. It keeps the date, the place, your note and your photos, so leave yourself out of those. You will not hear what comes of it.',
    submit: 'Send observation',
    submitAnonymously: 'Send without my name',
    sent: 'Observation sent. Thank you.',
  },
  detail: {
    anonymousNote: 'No name or time of day is stored.',
    delayed: 'The time is from the phone’s clock. Received: {{receivedAt}}.',
  },
  errors: {
    OBSERVATION_NOT_UNSAFE: 'Only an unsafe observation can have a corrective action.',
    PHOTO_NOT_ANONYMOUS: 'A photo was already sent under your name. Remove it and take it again.',
  },
  audit: {
    observation: {
      actions: {
        reported: '{{name}} reported this',
        reportedAnonymously: 'Reported anonymously',
        actionAdded: '{{name}} added an action',
      },
    },
  },
};
