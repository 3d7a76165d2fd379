import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  setup: {
    title: 'Puesta en marcha',
    progress: '{{doneCount}} de {{total}}',
    withoutPassword_one: '{{count, number}} persona aún no puede entrar',
    withoutPassword_other: '{{count, number}} personas aún no pueden entrar',
    steps: {
      addSite: 'Añade tu primer centro',
      addUsers: 'Añade a tu personal',
      assignApprover: 'Nombra a un supervisor',
      setLeaveBalances: 'Fija los saldos de ausencias',
      issuePasswords: 'Reparte las contraseñas',
    },
    hints: {
      addSite: 'El lugar donde se ficha',
      addUsers: 'Desde una hoja de cálculo o de uno en uno',
      assignApprover: 'Alguien debe aprobar ausencias y permisos de trabajo',
      setLeaveBalances: 'Para todos a la vez',
      issuePasswords: 'Una por persona, para el primer acceso',
    },
  },
  errors: {},
  audit: {},
};
