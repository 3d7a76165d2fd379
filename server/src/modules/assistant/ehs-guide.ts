import { countMatchingTerms } from './keywords.ts';

const MAX_SECTION_COUNT = 3;

interface GuideSection {
  title: string;
  /** English and Spanish word prefixes, in lower case and without accents. */
  terms: string[];
  rules: string[];
}

/** General good practice. A site's own procedures and its permits take precedence. */
const EHS_GUIDE: GuideSection[] = [
  {
    title: 'Work at height',
    terms: ['height', 'fall', 'harness', 'ladder', 'roof', 'altura', 'caida', 'arnes', 'escalera'],
    rules: [
      'Do the work from the ground if you can. Otherwise prefer guardrails or a platform, then restraint, and use fall arrest last.',
      'You need a work-at-height permit, a height check with every item passed, and a declaration that you are fit to work.',
      'Check harness, lanyard and connectors before each use. Withdraw any with cuts, burns or damaged stitching, or that has stopped a fall.',
      'Clip to an approved anchor, above you where possible, and stay attached while you move. Check that there is clear space below for the lanyard to deploy.',
      'Agree a rescue plan first. A person hanging in a harness needs rescue at once.',
      'Tether tools, barrier off the area below, and cover or guard openings and fragile surfaces.',
      'Use a ladder for access or short, light work only, secured and with three points of contact. Stop in high wind, ice or lightning.',
    ],
  },
  {
    title: 'Hot work',
    terms: ['hot work', 'weld', 'grind', 'torch', 'spark', 'fire', 'caliente', 'sold', 'fuego'],
    rules: [
      'Welding, cutting, grinding and anything else that makes flame or sparks needs a hot work permit. Use a cold method or a workshop if you can.',
      "Test for flammable gas just before starting and after each break. Start only within the site's gas limits.",
      'Remove or cover anything that can burn within 11 m (35 ft), including on the levels below, and seal drains and openings.',
      'Never heat a drum, tank or line until it has been isolated, emptied, cleaned and tested.',
      'A fire watch with an extinguisher and no other duty stays during the work and for at least 60 minutes after it.',
      'Keep cylinders upright and secured, with flashback arrestors fitted. Screen the arc and extract the fumes.',
      'On a gas alarm or a smell of product, stop, shut off the equipment and leave the area.',
    ],
  },
  {
    title: 'Confined space',
    terms: [
      'confined',
      'tank',
      'vessel',
      'manhole',
      'oxygen',
      'gas test',
      'confinad',
      'tanque',
      'oxigeno',
    ],
    rules: [
      'Enter only under an active confined space permit, and only if the job cannot be done from outside. Putting your head inside is an entry.',
      'Isolate every line and energy source by blinding or disconnection, then drain, clean and ventilate. Never ventilate with oxygen.',
      "Test from outside, at the top, middle and bottom: oxygen first, then flammables, then toxic gases. Every reading must be within the site's gas limits.",
      'Keep monitoring during the work, and test again after each break.',
      'An attendant stays at the entrance, keeps contact and records who is inside. Rescue people and equipment are ready before entry.',
      'Leave at once on an alarm, if ventilation fails or if you feel unwell.',
      'Never go in after someone who has collapsed. Raise the alarm and wait for the rescue team. Nitrogen has no smell and can kill within a few breaths.',
    ],
  },
  {
    title: 'Isolation',
    terms: [
      'isolat',
      'lock',
      'loto',
      'electric',
      'valve',
      'flange',
      'pump',
      'aisla',
      'bloque',
      'valvula',
      'bomba',
    ],
    rules: [
      'Identify every energy source: electrical, pressure, chemical, heat, springs, gravity and moving parts.',
      'Tell the operator, shut down, and isolate at the source. A stop button, an interlock or a control valve is not an isolation.',
      'Each person fits their own lock and tag, and keeps the key.',
      'Release stored energy: bleed, drain, discharge and block.',
      'Prove zero energy before touching anything: try the start control, check the bleed, and test for voltage with a tester that is proved before and after.',
      'Open a line as if it were still full, standing out of the line of fire.',
      'Only its owner removes a lock. Refit guards and check that everyone is clear before restoring energy.',
    ],
  },
  {
    title: 'Scaffolds',
    terms: [
      'scaffold',
      'guardrail',
      'toe board',
      'platform',
      'andamio',
      'barandilla',
      'plataforma',
    ],
    rules: [
      'Use a scaffold only if its tag is green and its inspection is in date. A red or missing tag means keep off.',
      "A competent person inspects it before first use, within the site's interval, and after any alteration, impact or severe weather.",
      'Before each shift, look for sound footings, ties and braces, a fully boarded platform, guardrails, toe boards and a secured ladder.',
      'Only scaffolders erect, alter or dismantle it. Never remove a board, rail or tie yourself.',
      'Stay within the load on the tag, keep platforms clear, and never stand a ladder or a box on one.',
      'If you find a defect, get everyone off and tell a safety officer, who tags it red.',
    ],
  },
  {
    title: 'Lifting',
    terms: [
      'lift',
      'crane',
      'sling',
      'rigg',
      'hoist',
      'load',
      'izaje',
      'izar',
      'grua',
      'eslinga',
      'carga',
    ],
    rules: [
      "Plan each lift: the load's weight and centre of gravity, the radius, the ground, the wind and overhead lines.",
      'Use certified equipment within its rated load, and check slings, shackles and hooks first. A sling carries less as its legs spread.',
      'Only trained people operate, rig and signal. One person signals, and anyone may call a stop.',
      'Barrier off the area. Never stand under a load or between it and a fixed object, and guide it with tag lines.',
      'Raise the load just clear of the ground to check its balance and the brakes. Never leave it hanging unattended.',
      'By hand: use an aid or get help, keep the load close, and do not twist.',
    ],
  },
  {
    title: 'Chemicals',
    terms: [
      'chemical',
      'acid',
      'caustic',
      'solvent',
      'spill',
      'leak',
      'h2s',
      'sds',
      'quimic',
      'derrame',
      'fuga',
    ],
    rules: [
      'Read the label and the safety data sheet first. Never use an unlabelled container.',
      'Prefer a less harmful product, a closed system or extraction to protective equipment. Wear the gloves, eye protection and respirator that the sheet names.',
      'Know where the nearest shower and eyewash are. After a splash, rinse for at least 15 minutes, remove soaked clothing and get medical help.',
      'Store incompatible chemicals apart, in closed containers with spill containment. Bond and earth containers when transferring flammables.',
      'For a leak or spill, move crosswind and then upwind, raise the alarm and keep others away. Contain it only if you are trained and it is safe.',
      'Hydrogen sulphide deadens the sense of smell. Trust your monitor and leave when it alarms.',
    ],
  },
  {
    title: 'Heat',
    terms: [
      'heat',
      'hot weather',
      'hydrat',
      'dehydrat',
      'dizz',
      'faint',
      'calor',
      'hidrat',
      'mareo',
    ],
    rules: [
      'Drink about a cup (250 ml) of water every 15 to 20 minutes, before you are thirsty, and rest in the shade.',
      'Do heavy work in the cooler hours, rotate people and work in pairs. Protective clothing adds to the heat load.',
      'Build up new and returning workers gradually, over one to two weeks.',
      'Headache, dizziness, nausea and weakness are signs of heat exhaustion. Stop, cool down, sip water and get first aid. Do not leave the person alone.',
      'Confusion, slurred speech, a seizure or collapse may be heat stroke. Call the emergency number and cool the person with cold water at once.',
    ],
  },
  {
    title: 'Reporting',
    terms: [
      'report',
      'incident',
      'near miss',
      'injur',
      'accident',
      'hurt',
      'emergenc',
      'unsafe',
      'lesion',
      'herid',
    ],
    rules: [
      "In an emergency, use the site's alarm, radio or emergency number first. This app is not an alarm.",
      'Anyone may stop work that looks unsafe. Look after people, make the area safe and tell your supervisor.',
      'Report every injury, near miss, release, fire and damage as an incident, in the same shift.',
      'Write facts in order: the job, where and when, what happened, the harm, and what was done at once. Leave out blame and guesses.',
      'Leave the scene as it is if that is safe, and take photos.',
      'Report an unsafe condition or act that has caused no event as an observation. An observation can be anonymous.',
    ],
  },
];

/** The sections that match `text`, best first. */
export function findGuideSections(text: string): Pick<GuideSection, 'title' | 'rules'>[] {
  return EHS_GUIDE.map((section) => ({ section, score: countMatchingTerms(text, section.terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SECTION_COUNT)
    .map(({ section }) => ({ title: section.title, rules: section.rules }));
}
