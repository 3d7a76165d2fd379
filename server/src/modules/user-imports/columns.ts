import type { Language } from '../../http/schemas.ts';

/** The columns of the template, in order. */
export const TEMPLATE_HEADINGS = {
  username: { en: 'Username', es: 'Usuario' },
  displayName: { en: 'Full name', es: 'Nombre completo' },
  roles: { en: 'Roles', es: 'Roles' },
  sites: { en: 'Sites', es: 'Centros' },
  type: { en: 'Type', es: 'Tipo' },
  contractorCompany: { en: 'Contractor company', es: 'Empresa contratista' },
  trade: { en: 'Trade', es: 'Oficio' },
  phone: { en: 'Phone', es: 'Teléfono' },
  supervisor: { en: 'Supervisor', es: 'Supervisor' },
  language: { en: 'Language', es: 'Idioma' },
  disabled: { en: 'Disabled', es: 'Desactivado' },
} satisfies Record<string, Record<Language, string>>;

export type Column = keyof typeof TEMPLATE_HEADINGS | 'firstName' | 'lastName';

const HEADING_ALIASES: Record<Column, string[]> = {
  username: ['login', 'nombre de usuario'],
  displayName: ['name', 'display name', 'employee name', 'nombre y apellidos'],
  firstName: ['first name', 'given name', 'nombre', 'nombres'],
  lastName: ['last name', 'surname', 'family name', 'apellido', 'apellidos'],
  roles: ['role', 'rol'],
  sites: ['site', 'site name', 'site ids', 'centro', 'sitio', 'sitios', 'planta', 'sede', 'sedes'],
  type: ['user type', 'worker type', 'employment type'],
  contractorCompany: ['company', 'empresa'],
  trade: ['especialidad'],
  phone: ['phone number', 'telephone', 'mobile', 'mobile number', 'móvil', 'celular'],
  supervisor: ['supervisor username', 'supervisor name', 'reports to'],
  language: [],
  disabled: ['deshabilitado'],
};

/** Ignores letter case, accents, spaces and punctuation. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

const COLUMNS_BY_KEYWORD = new Map<string, Column>();
for (const [column, aliases] of Object.entries(HEADING_ALIASES)) {
  for (const alias of aliases) COLUMNS_BY_KEYWORD.set(normalizeKeyword(alias), column as Column);
}
for (const [column, { en, es }] of Object.entries(TEMPLATE_HEADINGS)) {
  for (const name of [en, es]) COLUMNS_BY_KEYWORD.set(normalizeKeyword(name), column as Column);
}

export function findColumn(heading: string): Column | undefined {
  return COLUMNS_BY_KEYWORD.get(normalizeKeyword(heading));
}

/** A header names the username and at least one other column, which a title does not. */
export function isHeader(cells: string[]): boolean {
  const columns = new Set(cells.flatMap((cell) => findColumn(cell) ?? []));
  return columns.has('username') && columns.size > 1;
}

export interface LeaveType {
  id: string;
  name: string;
}

const BALANCE_WORDS = /\b(opening|balance|days|leave|saldo|inicial|d[ií]as|de)\b/gi;

/** Matches "Annual leave", and also "Annual" or "Annual leave balance (days)" if unambiguous. */
export function findLeaveType(heading: string, leaveTypes: LeaveType[]): LeaveType | undefined {
  const getStem = (text: string) =>
    normalizeKeyword(text.replaceAll('_', ' ').replace(BALANCE_WORDS, ''));
  const exactMatch = leaveTypes.find(({ name }) => name.toLowerCase() === heading.toLowerCase());
  const stem = getStem(heading);
  const stemMatches = leaveTypes.filter(({ name }) => stem !== '' && getStem(name) === stem);
  return exactMatch ?? (stemMatches.length === 1 ? stemMatches[0] : undefined);
}
