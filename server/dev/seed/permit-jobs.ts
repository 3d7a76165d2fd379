import { HeightCheckLabelSchema } from '../../src/modules/permits/check-schemas.ts';
import type { NewPermit } from '../../src/modules/permits/schemas.ts';
import type { Site } from '../../src/modules/sites/schemas.ts';

const METRES_PER_DEGREE = 111_000;

export interface PermitJob extends Pick<
  NewPermit,
  'type' | 'additionalTypes' | 'title' | 'location' | 'hazards'
> {
  isAtTerminal?: boolean;
  /** Metres north and east of the site's centre. */
  offsetM: [north: number, east: number];
}

const HOT_WORK_HAZARDS = ['Flammable vapour', 'Sparks and hot metal', 'Welding fumes'];
const HEIGHT_HAZARDS = ['Fall from height', 'Dropped objects', 'High wind'];
const CONFINED_SPACE_HAZARDS = ['Lack of oxygen', 'Hydrogen sulphide', 'Heat stress'];

export const PERMIT_JOBS = {
  pumpSeal: {
    type: 'general',
    title: 'Change the seal of pump P-204',
    location: 'Crude unit pump row',
    hazards: ['Stored pressure', 'Hot oil', 'Pinch points'],
    offsetM: [-60, -90],
  },
  lighting: {
    type: 'general',
    title: 'Replace light fittings',
    location: 'Compressor house',
    hazards: ['Electric shock', 'Noise'],
    offsetM: [140, -40],
  },
  insulation: {
    type: 'general',
    title: 'Strip insulation for inspection',
    location: 'Steam header, boiler house',
    hazards: ['Hot surfaces', 'Dust and fibres'],
    offsetM: [-150, 30],
  },
  loadingHose: {
    type: 'general',
    title: 'Pressure test the loading hoses',
    location: 'Jetty loading arm 1',
    hazards: ['Stored pressure', 'Work near water'],
    isAtTerminal: true,
    offsetM: [80, -120],
  },
  pipeWeld: {
    type: 'hot_work',
    title: 'Weld a patch on the cooling water header',
    location: 'Pipe rack 4, ground level',
    hazards: HOT_WORK_HAZARDS,
    offsetM: [40, 70],
  },
  handrail: {
    type: 'hot_work',
    title: 'Cut out the corroded handrail',
    location: 'Tank 12 bund steps',
    hazards: HOT_WORK_HAZARDS,
    offsetM: [-110, 160],
  },
  manifold: {
    type: 'hot_work',
    title: 'Grind and weld manifold supports',
    location: 'Transfer manifold',
    hazards: HOT_WORK_HAZARDS,
    isAtTerminal: true,
    offsetM: [-40, 60],
  },
  flareSupports: {
    type: 'work_at_height',
    title: 'Replace flare line supports',
    location: 'Pipe rack 4',
    hazards: HEIGHT_HAZARDS,
    offsetM: [50, 80],
  },
  columnGauge: {
    type: 'work_at_height',
    title: 'Replace the level gauge on C-101',
    location: 'Crude column C-101, level 3',
    hazards: HEIGHT_HAZARDS,
    offsetM: [10, -140],
  },
  exchanger: {
    type: 'work_at_height',
    title: 'Retighten the channel cover of E-210',
    location: 'Exchanger E-210, channel end',
    hazards: [...HEIGHT_HAZARDS, 'Heavy tools'],
    offsetM: [110, 120],
  },
  tankPaint: {
    type: 'work_at_height',
    title: 'Paint the shell of tank T-204',
    location: 'Tank T-204',
    hazards: [...HEIGHT_HAZARDS, 'Solvent vapour'],
    isAtTerminal: true,
    offsetM: [30, 130],
  },
  desalter: {
    type: 'confined_space',
    title: 'Clean and inspect inside the desalter',
    location: 'Desalter D-102',
    hazards: CONFINED_SPACE_HAZARDS,
    offsetM: [-20, -200],
  },
  sump: {
    type: 'confined_space',
    title: 'Remove sludge from the oily water sump',
    location: 'Effluent plant, sump 2',
    hazards: CONFINED_SPACE_HAZARDS,
    offsetM: [-210, -50],
  },
  drumWeld: {
    type: 'confined_space',
    additionalTypes: ['hot_work'],
    title: 'Weld the baffle inside drum V-305',
    location: 'Reformer, drum V-305',
    hazards: [...CONFINED_SPACE_HAZARDS, 'Welding fumes'],
    offsetM: [190, 60],
  },
} satisfies Record<string, PermitJob>;

export const SAFE_GAS_READINGS = {
  oxygenPercent: 20.9,
  flammablesPercentLel: 0,
  hydrogenSulphidePpm: 0,
  carbonMonoxidePpm: 2,
};

export const PASSING_HEIGHT_CHECKS = HeightCheckLabelSchema.options.map((label) => ({
  label,
  ok: true,
}));

/** The fields of a permit request that `job` decides. */
export function getJobFields(sites: [Site, Site], { isAtTerminal, offsetM, ...job }: PermitJob) {
  const site = sites[isAtTerminal ? 1 : 0];
  return {
    ...job,
    additionalTypes: job.additionalTypes ?? [],
    siteId: site.id,
    lat: site.lat + offsetM[0] / METRES_PER_DEGREE,
    lng: site.lng + offsetM[1] / METRES_PER_DEGREE,
  };
}
