import type { deviations as english } from '../en/deviations';

export const deviations: typeof english = {
  deviation: 'Desviación',
  status: {
    pending: 'Pendiente',
    approved: 'Aprobada',
    rejected: 'Rechazada',
    expired: 'Caducada',
  },
  expiringSoon: 'Caducan pronto',
  expiresOn: 'Caduca el {{date}}',
  expiredOn: 'Caducó el {{date}}',
  expiresIn_one: 'Caduca mañana',
  expiresIn_other: 'Caduca en {{count}} días',
  emptyTitle: 'No hay desviaciones',
  emptyMessage:
    'Cuando un trabajo no puede seguir una norma, la desviación registra por qué y hasta cuándo.',
  request: 'Solicitar desviación',
  renew: 'Solicitar renovación',
  renewalOf: 'Renovación de {{number}}',
  renewalHint:
    'Es una solicitud nueva, vinculada a {{number}}. Comprueba que los controles siguen siendo válidos.',
  renewedBy: 'Renovada por {{number}}',
  standard: 'Norma que no se cumple',
  standardPlaceholder: 'P. ej., prueba anual de válvulas',
  justification: 'Justificación',
  justificationHint: 'Por qué no se puede cumplir la norma ahora.',
  controls: 'Controles compensatorios',
  controlsHint: 'Qué protege a las personas mientras tanto.',
  expiresAt: 'Fecha de caducidad',
  expiresAtHint: 'Deja de valer ese día. Te avisamos 7 días antes.',
  requester: 'Solicitante',
  approver: 'Aprobador',
  approverHint: 'Solo esta persona puede decidirla.',
  noEligibleApprover:
    'Nadie más en este centro puede aprobar desviaciones. Tu solicitud se guarda igualmente; pide a tu administrador que añada un aprobador.',
  noApproverTitle: 'Aún nadie puede decidirla',
  noApprover:
    'El solicitante debe elegir un aprobador. Si no hay ninguno, un administrador puede añadirlo.',
  waitingFor: 'Pendiente de {{name}}. Sigue la norma hasta que se apruebe.',
  notApprovedYet: 'Sigue la norma hasta que se apruebe.',
  expiredNotice: 'Esta desviación ya no se aplica. Sigue la norma.',
  rejectedBy: 'Rechazada por {{name}}',
  changeApprover: 'Cambiar aprobador',
  chooseApprover: 'Elegir aprobador',
  approverChanged: 'Aprobador cambiado',
  submit: 'Enviar solicitud',
  sent: 'Solicitud enviada',
  errors: {
    DEVIATION_EXPIRY_NOT_IN_FUTURE: 'Elige una fecha posterior a hoy.',
    DEVIATION_APPROVER_REQUIRED: 'Elige quién la aprueba.',
    DEVIATION_APPROVER_NOT_ELIGIBLE:
      'Esa persona no puede aprobar desviaciones en este centro. Elige a otra.',
    DEVIATION_ALREADY_RENEWED: 'Esta desviación ya se ha renovado con {{number}}.',
    DEVIATION_RENEWAL_SITE_MISMATCH: 'La renovación debe ser para el mismo centro.',
  },
  audit: {
    deviation: {
      actions: {
        requested: '{{name}} la solicitó',
        approved: '{{name}} la aprobó',
        rejected: '{{name}} la rechazó',
        approverChanged: '{{name}} cambió el aprobador',
        renewalRequested: '{{name}} solicitó una renovación',
      },
      fields: {
        approver: 'Aprobador',
        renewal: 'Renovación',
      },
    },
  },
};
