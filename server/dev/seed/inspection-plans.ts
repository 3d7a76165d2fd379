import type { InspectionFrequency } from '../../src/modules/inspections/schedule-schemas.ts';
import type { InspectionStatus } from '../../src/modules/inspections/schemas.ts';
import type { PhotoScene } from './photos.ts';

export interface Finding {
  /** The index of the failed item in its checklist. */
  itemIndex: number;
  comment: string;
  photo?: PhotoScene;
}

export interface InspectionPlan {
  templateName: string;
  frequency: InspectionFrequency;
  startDaysAgo: number;
  /** Occurrences in this many recent days have not been inspected. */
  skippedDays: number;
  isAtTerminal?: boolean;
  /** Inspected by the safety officer's test login, not by a colleague. */
  isByTestLogin?: boolean;
  /** The status of the latest inspection. The earlier ones are accepted. */
  latestStatus: InspectionStatus;
  locations: string[];
  findings: Finding[];
}

export const INSPECTION_PLANS: InspectionPlan[] = [
  {
    templateName: 'Site walk',
    frequency: 'weekly',
    startDaysAgo: 182,
    skippedDays: 1,
    isByTestLogin: true,
    latestStatus: 'in_review',
    locations: ['Crude unit', 'Reformer', 'Utilities', 'Sulphur unit'],
    findings: [
      { itemIndex: 2, comment: 'Oil is dripping from a flange onto the walkway.', photo: 'spill' },
      { itemIndex: 0, comment: 'Empty drums block the east exit.', photo: 'drums' },
      {
        itemIndex: 3,
        comment: 'The coupling guard of the reflux pump is loose.',
        photo: 'damagedGuard',
      },
      { itemIndex: 4, comment: 'Pallets are stacked in front of the eyewash station.' },
    ],
  },
  {
    templateName: 'Fire equipment',
    frequency: 'monthly',
    startDaysAgo: 186,
    skippedDays: 7,
    isByTestLogin: true,
    latestStatus: 'accepted',
    locations: ['Process area', 'Workshops and stores'],
    findings: [
      { itemIndex: 1, comment: 'Extinguisher 14 reads below the green.', photo: 'extinguisher' },
      { itemIndex: 6, comment: 'The valve of hydrant H-7 is seized.', photo: 'valve' },
    ],
  },
  {
    templateName: 'PPE',
    frequency: 'monthly',
    startDaysAgo: 157,
    skippedDays: 1,
    isAtTerminal: true,
    isByTestLogin: true,
    latestStatus: 'returned',
    locations: ['Loading gantry', 'Jetty'],
    findings: [
      { itemIndex: 7, comment: 'Two detectors have no bump test for today.' },
      { itemIndex: 9, comment: 'No large chemical gloves are left in the store.' },
    ],
  },
  {
    templateName: 'Scaffold check',
    frequency: 'monthly',
    startDaysAgo: 155,
    skippedDays: 1,
    latestStatus: 'in_review',
    locations: ['Pipe rack 4', 'Crude column C-101'],
    findings: [
      { itemIndex: 8, comment: 'Missing on level 3, north side.', photo: 'scaffold' },
      { itemIndex: 10, comment: 'Insulation offcuts are piled on level 2.' },
    ],
  },
  {
    templateName: 'Electrical',
    frequency: 'monthly',
    startDaysAgo: 172,
    skippedDays: 1,
    latestStatus: 'accepted',
    locations: ['Substation 3', 'Compressor house'],
    findings: [
      { itemIndex: 5, comment: 'A welding cable lies across the drain channel.' },
      { itemIndex: 10, comment: 'Junction box JB-22 lacks two cover bolts.' },
    ],
  },
  {
    templateName: 'Lifting gear',
    frequency: 'monthly',
    startDaysAgo: 166,
    skippedDays: 1,
    isAtTerminal: true,
    latestStatus: 'accepted',
    locations: ['Rigging store'],
    findings: [
      { itemIndex: 3, comment: 'Sling WS-08 has a cut edge, and is now out of use.' },
      { itemIndex: 5, comment: 'The latch of the 2 t chain block does not close.' },
    ],
  },
];
