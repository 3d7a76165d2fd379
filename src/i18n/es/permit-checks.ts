import type { permitChecks as english } from '../en/permit-checks';

export const permitChecks: typeof english = {
  checks: {
    passed: 'Correcto',
    failed: 'Con fallos',
    inForce: 'vigente',
    recordedOffline: 'Hora indicada por el teléfono. Recibido: {{time}}',
    failureMessage: 'Avisa ya a la cuadrilla. Al guardarlo, el trabajo se para o no puede empezar.',
  },
  gas: {
    title: 'Medición de gases',
    history: 'Mediciones de gases',
    readings: {
      oxygenPercent: 'Oxígeno',
      flammablesPercentLel: 'Inflamables',
      hydrogenSulphidePpm: 'Sulfuro de hidrógeno',
      carbonMonoxidePpm: 'Monóxido de carbono',
    },
    units: {
      oxygenPercent: '%',
      flammablesPercentLel: '% LIE',
      hydrogenSulphidePpm: 'ppm',
      carbonMonoxidePpm: 'ppm',
    },
    range: 'De {{minimum}} a {{maximum}}',
    upperLimit: 'Menos de {{maximum}}',
    withinLimit: 'Dentro del límite',
    outsideLimit: 'Fuera del límite',
    validity: 'Una medición vale dos horas.',
    waived: 'Quien aprobó indicó que la zona no la necesita',
    commentPlaceholder: 'P. ej., detector 3, en la entrada',
    failureTitle: 'Nadie puede entrar ni empezar',
    submit: 'Guardar la medición',
    submitFailure: 'Guardar con fallos',
    success: 'Medición registrada',
  },
  height: {
    title: 'Control de altura',
    history: 'Controles de altura',
    states: {
      missing: 'Sin control de altura',
      failed: 'Control con fallos',
      fitness_missing: 'Falta la aptitud',
      passed: 'Control correcto',
    },
    empty: {
      title: 'Aún no hay trabajos en altura',
      message: 'Los permisos de trabajo en altura aparecen aquí con el estado de su control.',
    },
    fallProtection: 'Protección anticaídas',
    progress: '{{answeredCount}} de {{total}}',
    checks: {
      harness: {
        name: 'Arnés',
        question: '¿Revisado, sin daños y bien ajustado?',
      },
      lanyard: {
        name: 'Eslinga',
        question: '¿Sin daños y con ganchos que cierran?',
      },
      anchor: {
        name: 'Anclaje',
        question: '¿Homologado y con altura libre suficiente?',
      },
      edge_protection: {
        name: 'Protección de bordes',
        question: '¿Barandillas, rodapiés y tapas colocados?',
      },
      dropped_objects: {
        name: 'Caída de objetos',
        question: '¿Herramientas atadas y zona inferior cerrada?',
      },
      rescue_plan: {
        name: 'Plan de rescate',
        question: '¿La cuadrilla lo conoce y tiene el material a mano?',
      },
      weather: {
        name: 'Meteorología',
        question: '¿Sin viento fuerte, rayos, hielo ni lluvia intensa?',
      },
    },
    results: {
      ok: 'Bien',
      failed: 'Mal',
    },
    fault: '¿Qué falla?',
    faultRequired: 'Indica qué falla.',
    answerRequired: 'Elige una respuesta.',
    climberRequired: 'Al menos una persona tiene que subir.',
    fitnessTitle: 'Declaración de aptitud',
    fitnessHint:
      'Pregunta a cada persona. Apto es estar bien, descansado, sin mareos y sin alcohol ni medicación que dé sueño.',
    fitnessQuestion: '¿Puede subir hoy?',
    fitness: {
      fit: 'Apto',
      unfit: 'No apto',
      not_climbing: 'No sube',
    },
    ownFailure:
      'Tú registraste el control con fallos. Solo lo sustituye un control posterior de otra persona.',
    failureTitle: 'Nadie puede subir',
    submit: 'Guardar el control',
    submitFailure: 'Guardar con fallos',
    success: 'Control registrado',
  },
};
