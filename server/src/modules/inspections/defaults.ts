import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Database } from '../../database/database.ts';

/** Item texts by section by checklist name. Each text is a statement that is true on a pass. */
const DEFAULT_CHECKLISTS: Record<string, Record<string, string[]>> = {
  'Site walk': {
    General: [
      'Walkways and exits are clear',
      'Everyone wears the PPE that the area requires',
      'Floors and equipment are free of leaks and spills',
      'Guards and barriers are in place',
      'Emergency equipment is easy to reach',
    ],
  },
  'Scaffold check': {
    Base: [
      'The ground is firm and drains well',
      'Every upright stands on a base plate',
      'The base is protected from vehicles',
    ],
    Structure: [
      'Uprights are plumb and undamaged',
      'Bracing is complete',
      'Ties are secure and none has been removed',
      'Couplers are tight',
    ],
    Platforms: [
      'Boards are sound and close together',
      'Toe boards are fitted on open sides',
      'Guardrails are secure',
      'Platforms are tidy and within their load limit',
    ],
    Access: [
      'Ladders are tied and reach 1 m above the landing',
      'Gates and hatches close by themselves',
      'The tag is readable at every access point',
    ],
  },
  'Fire equipment': {
    Extinguishers: [
      'Each extinguisher is at its marked point and easy to reach',
      'Pressure gauges read in the green',
      'Pins and seals are intact',
      'Bodies and hoses are free of damage and rust',
      'Service labels are in date',
    ],
    'Hydrants and hoses': [
      'Hydrants and monitors are unobstructed',
      'Valves turn freely and do not leak',
      'Hose boxes hold sound hoses and nozzles',
    ],
    'Alarms and escape': [
      'Call points are visible and undamaged',
      'Fire doors close fully by themselves',
      'Exit signs and emergency lights work',
    ],
  },
  PPE: {
    'Head, eyes and ears': [
      'Helmets are worn, uncracked and in date',
      'Eye protection suits the job and is clear to see through',
      'Hearing protection is worn in marked areas',
    ],
    'Body, hands and feet': [
      'Coveralls suit the area and are fastened',
      'Gloves suit the job and are undamaged',
      'Safety boots are in good condition',
    ],
    'Special equipment': [
      'Respirators fit their wearers and have the right filters',
      'Personal gas detectors are on and were bump tested today',
      'Harnesses and lanyards are undamaged and in date',
      'Spare PPE is in stock and stored clean and dry',
    ],
  },
  Electrical: {
    Panels: [
      'Panels are closed, locked and labelled',
      'The space in front of each panel is clear',
      'Panels show no sign of heat, water or burning',
      'Earth connections are tight and free of corrosion',
    ],
    'Cables and tools': [
      'Cables and plugs are undamaged',
      'Temporary cables are kept off walkways and out of water',
      'Portable tools have a test label that is in date',
      'Residual current devices trip when tested',
    ],
    'Isolation and hazardous areas': [
      'Isolated circuits are locked and tagged',
      'Equipment in hazardous areas is rated for its zone',
      'Glands and covers are sealed, with every bolt fitted',
    ],
  },
  'Lifting gear': {
    Identification: [
      'Each item shows its number and safe working load',
      'Examination certificates are in date',
    ],
    Slings: [
      'Wire ropes are free of kinks and broken wires',
      'Webbing is free of cuts, burns and loose stitching',
      'Chain links are not stretched, bent or worn',
    ],
    'Hooks and hoists': [
      'Hook latches close fully',
      'Shackles are straight and have their own pins',
      'Hoist brakes and limit switches work',
    ],
    Storage: ['Gear is stored dry and off the ground', 'Rejected gear is marked and locked away'],
  },
};

export async function insertDefaultChecklists(
  database: Database,
  orgId: string,
  now: Date,
): Promise<void> {
  const templates = Object.entries(DEFAULT_CHECKLISTS).map(([name, sections]) => ({
    name,
    items: Object.entries(sections).flatMap(([section, texts]) =>
      texts.map((text) => ({ id: randomUUID(), text, section })),
    ),
  }));
  await database.execute(sql`
    INSERT INTO checklist_templates (org_id, name, items, updated_at)
    SELECT ${orgId}, name, items, ${now}
    FROM json_to_recordset(${JSON.stringify(templates)}) AS template (name text, items jsonb)
  `);
}
