export const permitChecks = {
  checks: {
    passed: 'Passed',
    failed: 'Failed',
    inForce: 'in force',
    recordedOffline: 'Time reported by the phone. Received: {{time}}',
    failureMessage: 'Tell the crew now. Saving this stops the work, or keeps it from starting.',
  },
  gas: {
    title: 'Gas test',
    history: 'Gas tests',
    readings: {
      oxygenPercent: 'Oxygen',
      flammablesPercentLel: 'Flammables',
      hydrogenSulphidePpm: 'Hydrogen sulphide',
      carbonMonoxidePpm: 'Carbon monoxide',
    },
    units: {
      oxygenPercent: '%',
      flammablesPercentLel: '% LEL',
      hydrogenSulphidePpm: 'ppm',
      carbonMonoxidePpm: 'ppm',
    },
    range: 'From {{minimum}} to {{maximum}}',
    upperLimit: 'Under {{maximum}}',
    withinLimit: 'Within the limit',
    outsideLimit: 'Outside the limit',
    validity: 'A gas test is good for two hours.',
    waived: 'The approver recorded that the area needs none',
    commentPlaceholder: 'E.g. detector 3, at the manway',
    failureTitle: 'Nobody may enter or start work',
    submit: 'Save gas test',
    submitFailure: 'Save failed test',
    success: 'Gas test recorded',
  },
  height: {
    title: 'Height check',
    history: 'Height checks',
    states: {
      missing: 'No height check',
      failed: 'Height check failed',
      fitness_missing: 'Fitness not declared',
      passed: 'Height check passed',
    },
    empty: {
      title: 'No work at height yet',
      message: 'Permits for work at height show here with the state of their check.',
    },
    fallProtection: 'Fall protection',
    progress: '{{answeredCount}} of {{total}}',
    checks: {
      harness: {
        name: 'Harness',
        question: 'In date, undamaged and fitted?',
      },
      lanyard: {
        name: 'Lanyard',
        question: 'Undamaged, with hooks that lock?',
      },
      anchor: {
        name: 'Anchor',
        question: 'Rated, with enough room to stop a fall?',
      },
      edge_protection: {
        name: 'Edge protection',
        question: 'Rails, toe boards and covers in place?',
      },
      dropped_objects: {
        name: 'Dropped objects',
        question: 'Tools tied off, and the area below closed?',
      },
      rescue_plan: {
        name: 'Rescue plan',
        question: 'Known to the crew, with the kit at hand?',
      },
      weather: {
        name: 'Weather',
        question: 'No high wind, lightning, ice or heavy rain?',
      },
    },
    results: {
      ok: 'OK',
      failed: 'Not OK',
    },
    fault: 'What is wrong?',
    faultRequired: 'Say what is wrong.',
    answerRequired: 'Choose an answer.',
    climberRequired: 'At least one person must be going up.',
    fitnessTitle: 'Fitness declaration',
    fitnessHint:
      'Ask each person. Fit means well, rested, not dizzy, and free of alcohol or medicine that makes them drowsy.',
    fitnessQuestion: 'Fit to go up today?',
    fitness: {
      fit: 'Fit',
      unfit: 'Not fit',
      not_climbing: 'Stays down',
    },
    ownFailure: 'You recorded the failed check. Only a later check by someone else replaces it.',
    failureTitle: 'Nobody may go up',
    submit: 'Save height check',
    submitFailure: 'Save failed check',
    success: 'Height check recorded',
  },
};
