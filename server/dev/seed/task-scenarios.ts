import type { TaskPriority, TaskStatus } from '../../src/modules/tasks/schemas.ts';
import type { PhotoScene } from './photos.ts';
import type { SeedContext } from './seed-context.ts';

type Login = keyof SeedContext['logins'];

export interface TaskScenario {
  title: string;
  description?: string;
  priority: TaskPriority;
  corrective?: boolean;
  /** Days before today. */
  ageDays: number;
  /** Days after today; negative for a date in the past. */
  dueInDays: number;
  status: TaskStatus;
  /** Defaults to a worker of the site. */
  assignee?: Login;
  /** Defaults to a supervisor of the site. */
  creator?: Login;
  isAtTerminal?: boolean;
  photo?: PhotoScene;
  comment?: string;
  completion?: { comment: string; photo?: PhotoScene };
  reopenComment?: string;
  extension?: { dayCount: number; reason: string };
}

/** Unverified work, so that each test login has something to do and each tracker figure has rows. */
export const CURRENT_SCENARIOS: TaskScenario[] = [
  {
    title: 'Replace pump P-204 guard',
    description:
      'The coupling guard is cracked. Isolate the pump, fit a new guard and photograph it.',
    priority: 'high',
    corrective: true,
    ageDays: 6,
    dueInDays: -2,
    status: 'in_progress',
    assignee: 'worker',
    creator: 'safetyOfficer',
    photo: 'damagedGuard',
    comment: 'The new guard is in stores. I need P-204 isolated on the morning shift.',
  },
  {
    title: 'Grease the crude charge pump bearings',
    description: 'Use the lithium complex grease from the lube store, four shots a bearing.',
    priority: 'medium',
    ageDays: 3,
    dueInDays: 0,
    status: 'open',
    assignee: 'worker',
    creator: 'supervisor',
  },
  {
    title: 'Repack the gland of steam valve HV-118',
    description: 'It blows steam across the walkway at full load.',
    priority: 'medium',
    corrective: true,
    ageDays: 4,
    dueInDays: 4,
    status: 'open',
    assignee: 'worker',
    creator: 'supervisor',
    photo: 'valve',
    extension: { dayCount: 3, reason: 'The line cannot be isolated until the boiler changeover.' },
  },
  {
    title: 'Return the torque wrench for calibration',
    priority: 'low',
    ageDays: 2,
    dueInDays: 19,
    status: 'open',
    assignee: 'worker',
    creator: 'worker',
  },
  {
    title: 'Weld the loose handrail on the desalter platform',
    description: 'The top rail has parted at the north post. This needs a hot work permit.',
    priority: 'high',
    corrective: true,
    ageDays: 4,
    dueInDays: -1,
    status: 'open',
    assignee: 'contractor',
    creator: 'supervisor',
  },
  {
    title: 'Replace the welding return lead in bay 2',
    description: 'The insulation is split near the clamp.',
    priority: 'medium',
    corrective: true,
    ageDays: 5,
    dueInDays: 2,
    status: 'in_progress',
    assignee: 'contractor',
    creator: 'safetyOfficer',
    completion: { comment: 'Taped the split.' },
    reopenComment: 'Tape is not a repair. Please fit a new lead.',
  },
  {
    title: 'Fit a guard to cooling water pump P-311',
    priority: 'high',
    corrective: true,
    ageDays: 5,
    dueInDays: -1,
    status: 'done',
    assignee: 'worker',
    creator: 'supervisor',
    completion: { comment: 'Guard fitted and the pump test run.', photo: 'pump' },
  },
  {
    title: 'Recharge the extinguisher at the loading gantry',
    description: 'Its gauge reads in the red.',
    priority: 'medium',
    corrective: true,
    ageDays: 7,
    dueInDays: 0,
    status: 'done',
    creator: 'safetyOfficer',
    completion: { comment: 'Recharged and tagged.', photo: 'extinguisher' },
  },
  {
    title: 'Clear the drain at the sulphur pit',
    priority: 'medium',
    corrective: true,
    ageDays: 6,
    dueInDays: 1,
    status: 'done',
    creator: 'supervisor',
    completion: { comment: 'Jetted. It drains freely now.' },
  },
  {
    title: 'Overhaul the relief valve on drum D-107',
    description: 'It lifted below its set pressure at the last test.',
    priority: 'high',
    corrective: true,
    ageDays: 48,
    dueInDays: -36,
    status: 'open',
    assignee: 'disabled',
    creator: 'supervisor',
  },
  {
    title: 'Reinstate the lagging on the reboiler line',
    description: 'Bare pipe at hand height, beside the stairs.',
    priority: 'medium',
    corrective: true,
    ageDays: 24,
    dueInDays: -17,
    status: 'in_progress',
    comment: 'Waiting for the scaffold to be handed over.',
  },
  {
    title: 'Repair the bund wall at tank 12',
    description: 'A crack runs through the south-east corner.',
    priority: 'high',
    corrective: true,
    ageDays: 19,
    dueInDays: -11,
    status: 'in_progress',
    isAtTerminal: true,
    photo: 'spill',
  },
  {
    title: 'Move the solvent drums onto spill pallets',
    priority: 'medium',
    corrective: true,
    ageDays: 11,
    dueInDays: -4,
    status: 'open',
    isAtTerminal: true,
    photo: 'drums',
  },
  {
    title: 'Relabel the caustic line at the dosing skid',
    priority: 'medium',
    corrective: true,
    ageDays: 3,
    dueInDays: 4,
    status: 'open',
    assignee: 'safetyOfficer',
    creator: 'supervisor',
  },
  {
    title: 'Brief the night shift on the new isolation procedure',
    priority: 'high',
    ageDays: 2,
    dueInDays: 1,
    status: 'open',
    assignee: 'supervisor',
    creator: 'manager',
  },
  {
    title: 'Check the crew’s harness inspection dates',
    priority: 'medium',
    corrective: true,
    ageDays: 2,
    dueInDays: 5,
    status: 'open',
    assignee: 'supervisor',
    creator: 'safetyOfficer',
  },
  {
    title: 'Review the turnaround contractor list',
    priority: 'medium',
    ageDays: 4,
    dueInDays: 3,
    status: 'in_progress',
    assignee: 'manager',
    creator: 'manager',
  },
  {
    title: 'Create accounts for the turnaround crew',
    description: 'Apex Mechanical is sending its list this week.',
    priority: 'medium',
    ageDays: 2,
    dueInDays: 6,
    status: 'open',
    assignee: 'admin',
    creator: 'manager',
  },
  {
    title: 'Repaint the walkway lines at the truck gate',
    priority: 'low',
    corrective: true,
    ageDays: 8,
    dueInDays: 22,
    status: 'open',
    isAtTerminal: true,
  },
  {
    title: 'Replace the windsock on the jetty',
    priority: 'low',
    corrective: true,
    ageDays: 3,
    dueInDays: 12,
    status: 'open',
    isAtTerminal: true,
  },
];

/** Recurring work for the verified history, as a title and its completion note. */
export const ROUTINE_WORK: [title: string, comment: string][] = [
  ['Test the eyewash station in the lab', 'Flushed for three minutes. The flow is good.'],
  [
    'Calibrate the H2S detector at the sour water stripper',
    'Within tolerance, and the label is updated.',
  ],
  ['Replace the failed floodlight at the tank farm', 'New lamp fitted and checked after dark.'],
  ['Secure the loose grating on the pipe rack', 'Four new clips fitted.'],
  ['Replace the frayed earthing cable at the gantry', 'Replaced. Continuity is under 10 ohms.'],
  [
    'Clean the oil from the compressor house floor',
    'Degreased, and the drip tray is back in place.',
  ],
  ['Restock the spill kit at the pump house', 'Restocked and sealed.'],
  ['Free the seized fire water valve', 'Stripped and greased. It turns by hand.'],
  ['Replace the cracked sight glass on the lube oil tank', 'Replaced and leak tested.'],
  ['Fit a self-closing gate to the column ladder', 'Fitted. It closes from fully open.'],
  ['Remove the scrap from the escape route', 'Taken to the metal skip.'],
  ['Replace the worn nitrogen hose', 'New hose fitted, and the old one cut up.'],
];
