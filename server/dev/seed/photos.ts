import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  encodePhotoFiles,
  writePhotoFiles,
  type PhotoFiles,
} from '../../src/modules/uploads/photo-files.ts';
import { insertRows } from '../insert-rows.ts';
import type { SeedContext } from './seed-context.ts';

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawPipe(y: number): string {
  return `<rect y="${y}" width="800" height="70" fill="url(#steel)"/>
    ${repeatShape(2, (i) => `<rect x="${250 + i * 280}" y="${y - 18}" width="22" height="106" rx="4" fill="#4d5860"/>`)}`;
}

function drawPump(guardColor: string): string {
  return `<rect x="110" y="440" width="590" height="40" fill="#4a4f52"/>
    <rect x="130" y="280" width="220" height="160" rx="22" fill="#2f6285"/>
    ${repeatShape(6, (i) => `<rect x="150" y="${298 + i * 22}" width="180" height="7" fill="#224a66"/>`)}
    <rect x="555" width="70" height="300" fill="#8794a0"/><rect x="535" y="200" width="110" height="22" fill="#4d5860"/>
    <circle cx="590" cy="350" r="92" fill="#56707a"/><circle cx="590" cy="350" r="48" fill="#3d525a"/>
    <rect x="350" y="310" width="152" height="130" rx="30" fill="${guardColor}"/>`;
}

const SCENES = {
  pump: drawPump('#f2b21b'),
  damagedGuard: `${drawPump('#b98a2a')}
    <path d="M415 310l18 38-24 22 30 30-10 40" fill="none" stroke="#1d1a14" stroke-width="9"/>`,
  valve: `${drawPipe(300)}<rect x="345" y="270" width="112" height="130" rx="28" fill="#56707a"/>
    <rect x="392" y="170" width="18" height="110" fill="#39424a"/>
    <g fill="none" stroke="#c0392b" stroke-width="15"><circle cx="401" cy="160" r="76"/><path d="M325 160h152M401 84v152"/></g>`,
  spill: `${drawPipe(170)}<ellipse cx="300" cy="510" rx="210" ry="48" fill="#1f1c18"/>
    <ellipse cx="270" cy="500" rx="90" ry="12" fill="#4b4560"/>
    ${repeatShape(4, (i) => `<ellipse cx="261" cy="${290 + i * 50}" rx="6" ry="12" fill="#1f1c18"/>`)}
    <path d="M600 370l52 170H548z" fill="#e8641b"/><path d="M582 430h36l11 36h-58z" fill="#fff"/>`,
  scaffold: `<g stroke="#5d6870" stroke-width="11">
    ${repeatShape(4, (i) => `<path d="M${130 + i * 180} 0v520"/>`)}
    ${repeatShape(3, (i) => `<path d="M90 ${90 + i * 150}h620M${130 + i * 180} 520l180-280"/>`)}</g>
    ${repeatShape(2, (i) => `<rect x="110" y="${218 + i * 150}" width="580" height="18" fill="#b5834a"/>`)}
    <rect x="286" y="410" width="48" height="76" rx="8" fill="#2e8b4f"/>`,
  extinguisher: `<rect x="335" y="210" width="130" height="290" rx="46" fill="#c0281e"/>
    <rect x="335" y="310" width="130" height="90" fill="#f3efe6"/><rect x="382" y="165" width="36" height="52" fill="#39424a"/>
    <path d="M400 172l84-30M400 182h84M384 190q-96 10-84 200" fill="none" stroke="#1d1f21" stroke-width="13"/>
    <circle cx="400" cy="196" r="16" fill="#fff"/>`,
  drums: repeatShape(
    3,
    (i) => `<rect x="${140 + i * 180}" y="250" width="160" height="250" rx="14" fill="#25588f"/>
      <path d="M${140 + i * 180} 320h160m-160 110h160" stroke="#193e66" stroke-width="9"/>
      <path d="M${220 + i * 180} 340l36 36-36 36-36-36z" fill="#fff" stroke="#c0281e" stroke-width="7"/>`,
  ),
};

export type PhotoScene = keyof typeof SCENES;

const filesByScene = new Map<PhotoScene, PhotoFiles>();

async function renderScene(scene: PhotoScene): Promise<PhotoFiles> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#d3dde2"/><stop offset="1" stop-color="#9fabb0"/></linearGradient>
    <linearGradient id="steel" x2="0" y2="1"><stop stop-color="#77848e"/><stop offset=".3" stop-color="#dfe6ea"/><stop offset="1" stop-color="#56616a"/></linearGradient>
    <rect width="800" height="600" fill="url(#wall)"/>
    ${repeatShape(10, (i) => `<rect x="${i * 84}" width="5" height="450" fill="#000" opacity=".06"/>`)}
    <rect y="450" width="800" height="150" fill="#85817a"/><rect y="566" width="800" height="12" fill="#d9ae2b"/>
    ${SCENES[scene]}
  </svg>`;
  return encodePhotoFiles(await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer());
}

/**
 * Stores a drawing of `scene` as an upload and returns its id, for a record's `photos`.
 * `uploaderId` is the user who attaches it, or null for an anonymous upload.
 */
export async function storeSeedPhoto(
  seed: SeedContext,
  uploaderId: string | null,
  scene: PhotoScene,
): Promise<string> {
  const files = filesByScene.get(scene) ?? (await renderScene(scene));
  filesByScene.set(scene, files);
  const id = randomUUID();
  await insertRows(seed.database, 'uploads', [
    { id, org_id: seed.organization.id, uploader_id: uploaderId, created_on: seed.today },
  ]);
  await writePhotoFiles(seed, id, files);
  return id;
}
