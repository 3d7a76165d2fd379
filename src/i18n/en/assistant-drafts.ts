export const assistantDrafts = {
  generate: 'Write a draft',
  changeNotes: 'Change my notes',
  review: 'The assistant can be wrong. Check every line before you use it.',
  continueWithout: 'Continue without it',
  incidentDescription: {
    button: 'Draft with the assistant',
    notes: 'Your notes',
    notesHint: 'Rough words are fine: who, what, where, and what was done.',
    use: 'Use this description',
  },
  jhaSteps: {
    button: 'Draft steps with the assistant',
    notes: 'The job',
    notesHint: 'Name the equipment, the material and the place.',
    use_one: 'Add {{count}} step',
    use_other: 'Add {{count}} steps',
  },
};
