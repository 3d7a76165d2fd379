import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  introTitle: '¿Qué necesitas saber?',
  introMessage:
    'Pregunta por tus registros o por cómo trabajar con seguridad. También redacto la descripción de un incidente o un AST.',
  tryAsking: 'Prueba a preguntar',
  starters: {
    openIncidents: '¿Qué incidentes siguen abiertos?',
    expiringDeviations: '¿Qué desviaciones caducan pronto?',
    overdueActions: '¿Qué acciones están vencidas?',
    activePermits: '¿Qué permisos de trabajo están activos?',
    unsafeScaffolds: '¿Qué andamios no se pueden usar?',
    myTasks: '¿Cuáles de mis tareas van primero?',
    nextShift: '¿Cuándo es mi próximo turno?',
    leaveBalance: '¿Cuántos días de ausencia me quedan?',
    draftJha: 'Ayúdame a redactar un análisis de riesgos (AST)',
    workAtHeightRules: '¿Qué reviso antes de trabajar en altura?',
  },
  messageLabel: 'Tu mensaje',
  placeholder: 'Haz una pregunta',
  disclaimer: 'Las respuestas pueden fallar y no sustituyen los procedimientos del centro.',
  waiting: 'Preparando la respuesta…',
  notSent: 'No enviado',
  messageKept: 'Tu mensaje se queda aquí.',
  rateLimited: 'Has preguntado mucho en poco tiempo. Vuelve a intentarlo en {{minutes}} min.',
  showEarlier: 'Ver mensajes anteriores',
  clear: 'Borrar el chat',
  clearTitle: '¿Borrar este chat?',
  clearMessage:
    'Sus mensajes y borradores se borran en todos tus dispositivos. Tus registros se conservan.',
  draftTypes: { incidentDescription: 'Borrador de incidente', jhaSteps: 'Borrador de AST' },
  moreSteps_one: 'Y {{count}} paso más',
  moreSteps_other: 'Y {{count}} pasos más',
  reviewDraft: 'Revisar en el formulario',
  nothingSaved: 'No se guarda nada hasta que envíes el formulario.',
  formNotPermitted: 'No tienes acceso a este formulario. Consulta a tu administrador.',
};
