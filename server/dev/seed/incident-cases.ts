import type { IncidentType, InjuredPersonEdit } from '../../src/modules/incidents/schemas.ts';
import type { PhotoScene } from './photos.ts';

export interface IncidentCase {
  daysAgo: number;
  type: IncidentType;
  severity: number;
  description: string;
  /** Absent while nobody has taken the investigation. */
  findings?: { rootCause: string; actionTitle: string };
  psmTier?: number;
  injury?: Pick<InjuredPersonEdit, 'outcome' | 'dayCount' | 'visitorName'>;
  photo?: PhotoScene;
  reporter?: 'worker' | 'contractor';
  isAtTerminal?: boolean;
}

/** Oldest first, so that the numbers follow the dates. */
export const INCIDENT_CASES: IncidentCase[] = [
  {
    daysAgo: 178,
    type: 'near_miss',
    severity: 2,
    description:
      'A spanner fell from the crude column platform and landed a metre from the walkway.',
    findings: {
      rootCause:
        'Hand tools were not tethered, and the platform has no toe board at the ladder gate.',
      actionTitle: 'Fit a toe board at the crude column ladder gate',
    },
  },
  {
    daysAgo: 169,
    type: 'release',
    severity: 3,
    description: 'About 60 litres of diesel leaked from the seal of pump P-204 into the bund.',
    findings: {
      rootCause: 'The seal flush line was left closed after maintenance.',
      actionTitle: 'Add the seal flush to the pump return-to-service checklist',
    },
    psmTier: 3,
    photo: 'spill',
  },
  {
    daysAgo: 159,
    type: 'injury',
    severity: 4,
    description:
      'Fell from the third rung of a ladder that slid on wet concrete in the pump house.',
    findings: {
      rootCause: 'The ladder was not tied, and its feet were worn smooth.',
      actionTitle: 'Inspect and tag every portable ladder',
    },
    injury: { outcome: 'lost_time', dayCount: 12 },
  },
  {
    daysAgo: 148,
    type: 'property_damage',
    severity: 2,
    description: 'A reversing tanker bent the guard rail at loading bay 2.',
    findings: {
      rootCause: 'No banksman is assigned during the shift change.',
      actionTitle: 'Cover the loading bays with a banksman at shift change',
    },
    isAtTerminal: true,
  },
  {
    daysAgo: 139,
    type: 'near_miss',
    severity: 3,
    description:
      'The high-level alarm of tank T-12 sounded during a transfer, and the transfer was stopped by hand.',
    findings: {
      rootCause: 'The transfer volume was calculated from the previous day’s dip.',
      actionTitle: 'Require a fresh dip before each tank transfer',
    },
    psmTier: 3,
    isAtTerminal: true,
  },
  {
    daysAgo: 131,
    type: 'injury',
    severity: 1,
    description: 'Cut a finger on cladding while stripping insulation from a steam line.',
    findings: {
      rootCause: 'The store had run out of cut-resistant gloves.',
      actionTitle: 'Set a minimum stock for cut-resistant gloves',
    },
    injury: { outcome: 'first_aid', dayCount: null },
    reporter: 'worker',
  },
  {
    daysAgo: 122,
    type: 'fire',
    severity: 4,
    description:
      'Oil-soaked lagging caught fire on the hot oil line. It was put out with two extinguishers.',
    findings: {
      rootCause: 'A weeping flange had soaked the lagging for weeks and was never logged.',
      actionTitle: 'Survey the hot oil lagging for oil soak',
    },
    psmTier: 2,
    photo: 'extinguisher',
  },
  {
    daysAgo: 116,
    type: 'environmental',
    severity: 2,
    description: 'An oil sheen reached the storm drain outfall after heavy rain.',
    findings: {
      rootCause: 'The separator skimmer was overdue for cleaning.',
      actionTitle: 'Clean the separator skimmer before each monsoon',
    },
  },
  {
    daysAgo: 108,
    type: 'other',
    severity: 1,
    description: 'The proof test of the furnace flame detector was found six weeks overdue.',
    findings: {
      rootCause: 'The test was dropped from the schedule when the detector was replaced.',
      actionTitle: 'Reconcile the trip test schedule with the instrument register',
    },
    psmTier: 4,
  },
  {
    daysAgo: 101,
    type: 'injury',
    severity: 3,
    description: 'Hot condensate splashed a forearm while a steam trap was being drained.',
    findings: {
      rootCause: 'The drain valve points towards the operator’s position.',
      actionTitle: 'Reroute the steam trap drains to the tundish',
    },
    injury: { outcome: 'medical_treatment', dayCount: null },
  },
  {
    daysAgo: 93,
    type: 'near_miss',
    severity: 2,
    description: 'A forklift came round the warehouse corner as two people were crossing.',
    findings: {
      rootCause: 'Stacked drums hide the crossing from the driver.',
      actionTitle: 'Move the drum stack and fit a corner mirror',
    },
    photo: 'drums',
  },
  {
    daysAgo: 86,
    type: 'release',
    severity: 5,
    description:
      'A corroded small-bore line on the naphtha stabiliser failed and released about 1,200 kg in 20 minutes. The unit was shut down.',
    findings: {
      rootCause: 'Corrosion under insulation on a line that was missing from the inspection plan.',
      actionTitle: 'Add all small-bore naphtha lines to the inspection plan',
    },
    psmTier: 1,
    photo: 'valve',
  },
  {
    daysAgo: 78,
    type: 'injury',
    severity: 2,
    description: 'A delivery driver tripped on a hose that lay across the gantry steps.',
    findings: {
      rootCause: 'The gantry has no hose rack.',
      actionTitle: 'Install a hose rack at the gantry',
    },
    injury: { visitorName: 'Joseph Mathew', outcome: 'medical_treatment', dayCount: null },
    isAtTerminal: true,
  },
  {
    daysAgo: 70,
    type: 'near_miss',
    severity: 3,
    description: 'A line was about to be opened with its isolation valve still passing.',
    findings: {
      rootCause: 'The isolation was not proved at the bleed.',
      actionTitle: 'Brief all fitters on proving an isolation',
    },
    psmTier: 4,
    reporter: 'worker',
  },
  {
    daysAgo: 62,
    type: 'property_damage',
    severity: 1,
    description: 'A scaffold tube broke a light fitting while being passed up.',
    findings: {
      rootCause: 'The lifting route was not checked before the work.',
      actionTitle: 'Add the lifting route to the scaffolders’ toolbox talk',
    },
  },
  {
    daysAgo: 55,
    type: 'release',
    severity: 2,
    description: 'A relief valve on the LPG bullet lifted to the flare for about a minute.',
    findings: {
      rootCause: 'The pressure controller was left in manual after calibration.',
      actionTitle: 'Add a controller mode check to the calibration sheet',
    },
    psmTier: 3,
  },
  {
    daysAgo: 47,
    type: 'injury',
    severity: 3,
    description: 'Two fingers were crushed between flanges while a spool was being aligned.',
    findings: {
      rootCause: 'No alignment pins were issued, so the flanges were guided by hand.',
      actionTitle: 'Issue flange alignment pins to every fitting crew',
    },
    injury: { outcome: 'lost_time', dayCount: 6 },
  },
  {
    daysAgo: 39,
    type: 'environmental',
    severity: 2,
    description: 'A drum of spent caustic was found leaking outside the bunded store.',
    findings: {
      rootCause: 'Full drums are left outside when the store is locked at night.',
      actionTitle: 'Give the night shift a key to the chemical store',
    },
    photo: 'drums',
  },
  {
    daysAgo: 31,
    type: 'injury',
    severity: 2,
    description: 'Strained the lower back while turning a seized 12-inch valve.',
    findings: {
      rootCause: 'The valve was missing from the greasing round.',
      actionTitle: 'Add the tank farm valves to the greasing round',
    },
    injury: { outcome: 'restricted_work', dayCount: 5 },
    isAtTerminal: true,
  },
  {
    daysAgo: 24,
    type: 'near_miss',
    severity: 2,
    description: 'Welding sparks fell through the grating towards an open drain.',
    findings: {
      rootCause: 'The fire blanket covered only one side of the work.',
      actionTitle: 'Stock larger fire blankets for hot work at height',
    },
    reporter: 'contractor',
    psmTier: 4,
  },
  {
    daysAgo: 13,
    type: 'release',
    severity: 4,
    description:
      'Sour water sprayed from a gasket at the stripper, and two personal H₂S monitors alarmed.',
    findings: {
      rootCause: 'A gasket of the wrong material was fitted during the last shutdown.',
      actionTitle: 'Check the material of every gasket in sour service',
    },
    psmTier: 2,
    photo: 'valve',
  },
  {
    daysAgo: 8,
    type: 'near_miss',
    severity: 3,
    description: 'The coupling guard of pump P-101 came loose while the pump was running.',
    findings: {
      rootCause: 'Two of the guard’s four bolts were missing after an alignment job.',
      actionTitle: 'Refit the coupling guard on P-101 with locking bolts',
    },
    reporter: 'worker',
    photo: 'damagedGuard',
  },
  {
    daysAgo: 4,
    type: 'injury',
    severity: 1,
    description: 'Grit blew into an eye during grinding in the workshop.',
    findings: {
      rootCause: 'Safety glasses were worn without a face shield.',
      actionTitle: 'Hang a face shield at each grinding station',
    },
    injury: { outcome: 'first_aid', dayCount: null },
    reporter: 'contractor',
  },
  {
    daysAgo: 2,
    type: 'environmental',
    severity: 2,
    description: 'About 20 litres of gas oil dripped from a loading arm onto the gravel.',
    isAtTerminal: true,
    photo: 'spill',
  },
  {
    daysAgo: 1,
    type: 'near_miss',
    severity: 3,
    description: 'A scaffold board slid off the second lift at pipe rack 4. Nobody was below.',
    reporter: 'worker',
    photo: 'scaffold',
  },
];
