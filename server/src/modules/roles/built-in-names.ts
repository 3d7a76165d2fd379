import type { Language } from '../../http/schemas.ts';

export const BUILT_IN_ROLE_NAMES: Record<string, Record<Language, string>> = {
  worker: { en: 'Worker', es: 'Trabajador' },
  supervisor: { en: 'Supervisor', es: 'Supervisor' },
  safety_officer: { en: 'Safety officer', es: 'Responsable de seguridad' },
  manager: { en: 'Manager', es: 'Gerente' },
  admin: { en: 'Administrator', es: 'Administrador' },
};

/** The id of the built-in role whose id, English name or Spanish name is `name`, in any case. */
export function findBuiltInRoleId(name: string): string | undefined {
  const lowerCaseName = name.toLowerCase();
  return Object.entries(BUILT_IN_ROLE_NAMES).find(([id, { en, es }]) =>
    [id, en.toLowerCase(), es.toLowerCase()].includes(lowerCaseName),
  )?.[0];
}
