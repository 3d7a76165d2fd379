import type { adminSettings as english } from '../en/admin-settings';
import { shared } from './shared';

export const adminSettings: typeof english = {
  sites: {
    title: 'Centros',
    search: 'Buscar centros',
    add: 'Añadir centro',
    added: 'Centro añadido',
    edit: 'Editar centro',
    addFirst: 'Añade primero un centro: todos lo necesitan, salvo los administradores.',
    emptyTitle: 'Aún no hay centros',
    emptyMessage: 'Añade el lugar donde ficha tu personal.',
    name: 'Nombre del centro',
    namePlaceholder: 'P. ej., Refinería del Puerto',
    centre: 'Punto central',
    radius: 'Radio',
    radiusHint: 'Para fichar fuera de este círculo hay que dar un motivo.',
    useMyPosition: 'Usar mi posición',
    positionFound: 'El marcador está en tu posición, con un margen de {{distance}}.',
    positionRequired: 'Coloca el marcador o usa tu posición.',
    positionFailures: {
      denied: 'Lanyard no puede usar tu ubicación. Permítelo en Ajustes o coloca tú el marcador.',
      switchedOff: 'La ubicación está desactivada. Actívala o coloca tú el marcador.',
      noFix: 'El GPS no te encuentra. Prueba al aire libre o coloca tú el marcador.',
    },
    members: 'Quién trabaja aquí',
    disable: 'Desactivar centro',
    enable: 'Activar centro',
    disabledHint:
      'En un centro desactivado nadie puede fichar ni crear registros. Su historial se conserva.',
  },
  roles: {
    title: 'Roles',
    intro: 'Una persona puede tener varios roles y hacer lo que permita cualquiera de ellos.',
    builtIn: 'Predefinidos',
    custom: 'Tus roles',
    emptyTitle: 'Aún no tienes roles propios',
    emptyMessage: 'Añade uno si los predefinidos permiten demasiado o demasiado poco.',
    builtInHint: 'Un rol predefinido no se puede cambiar. Cópialo para crear el tuyo.',
    add: 'Añadir rol',
    added: 'Rol añadido',
    edit: 'Editar rol',
    copy: 'Copiar en un rol nuevo',
    delete: 'Eliminar rol',
    deleteTitle: '¿Eliminar {{name}}?',
    deleteMessage: 'Nadie tiene este rol. No se puede deshacer.',
    deleted: 'Rol eliminado',
    name: 'Nombre del rol',
    namePlaceholder: 'P. ej., Emisor de permisos',
    holders: 'Quién tiene este rol',
    permissions: 'Qué puede hacer este rol',
    permissionsHint: 'Se aplica en los centros de cada persona.',
    permissionRequired: 'Marca al menos un permiso.',
    permissionCount_one: '{{count}} permiso',
    permissionCount_other: '{{count}} permisos',
    descriptions: {
      worker: 'Ficha, informa y hace solicitudes',
      supervisor: 'Aprueba solicitudes y dirige el turno',
      safety_officer: 'Inspecciona e investiga',
      manager: 'Consulta paneles y sigue las acciones',
      admin: 'Gestiona personas, centros y ajustes',
    },
    groups: {
      timeAndLeave: 'Asistencia y ausencias',
      people: 'Personal en el centro',
      tasks: 'Tareas y acciones',
      safety: 'Seguridad',
      controlOfWork: 'Control de trabajos',
      other: 'Gestión y herramientas',
    },
  },
  permissions: {
    attendance: {
      clock: 'Fichar entrada y salida',
      supervise: 'Ver la asistencia de otras personas',
    },
    regularizations: {
      request: 'Pedir corregir sus horas',
      decide: 'Aprobar correcciones de horas',
    },
    leave: {
      request: 'Pedir ausencias',
      decide: 'Aprobar ausencias',
    },
    headcount: {
      read: 'Ver quién está en el centro',
    },
    roster: {
      edit: 'Editar el cuadrante',
    },
    manpower: {
      read: 'Ver el directorio de personal',
    },
    muster: {
      run: 'Dirigir una evacuación',
    },
    tasks: {
      create: 'Crear tareas',
      manage: 'Asignar y verificar cualquier tarea',
    },
    actions: {
      assign: 'Asignar acciones correctivas',
      track: 'Seguir las acciones correctivas',
    },
    safetyRecords: {
      read: 'Leer todos los registros de seguridad',
    },
    incidents: {
      report: 'Informar de incidentes',
      investigate: 'Investigar y cerrar incidentes',
    },
    observations: {
      report: 'Informar de observaciones',
    },
    inspections: {
      run: 'Hacer inspecciones',
      review: 'Revisar inspecciones',
    },
    checklists: {
      edit: 'Editar listas de inspección',
    },
    jhas: {
      write: 'Redactar y firmar AST',
    },
    permits: {
      request: 'Pedir permisos de trabajo',
      decide: 'Aprobar permisos de trabajo',
      run: 'Gestionar cualquier permiso y medir gases',
    },
    scaffolds: {
      read: 'Ver el registro de andamios',
      inspect: 'Registrar e inspeccionar andamios',
    },
    deviations: {
      request: 'Pedir desviaciones',
      decide: 'Aprobar desviaciones',
    },
    dashboards: {
      read: 'Ver los paneles de seguridad',
    },
    assistant: {
      use: 'Usar el asistente',
    },
    admin: {
      manage: 'Administrar la organización',
    },
  },
  organization: {
    title: 'Nombre y zona horaria',
    name: 'Nombre de la organización',
    nameHint: 'Aparece en la app y en los documentos exportados.',
    timezone: 'Zona horaria',
    timezoneHint:
      'Decide cuándo empieza el día y todas las horas mostradas, diga lo que diga el teléfono.',
    timezoneWarning:
      'Los turnos seguirán la nueva zona y las horas pasadas también se mostrarán en ella.',
  },
  modules: {
    title: 'Módulos',
    intro:
      'Un módulo apagado desaparece para todos. Sus registros se conservan para cuando lo enciendas.',
    names: {
      ...shared.modules,
      dashboards: 'Paneles',
      assistant: 'Asistente',
    },
  },
  shifts: {
    title: 'Horario de turnos',
    start: 'Inicio del turno {{shift}}',
    end: 'Fin del turno {{shift}}',
    overnight: '{{duration}}, nocturno',
    missedClockOuts: 'Salidas sin fichar',
    openRecordHours: 'Tiempo máximo sin fichar salida',
    openRecordHoursHint:
      'Pasado este tiempo, la persona deja de contar como presente y debe corregir sus horas.',
  },
  limits: {
    title: 'Límites de seguridad',
    intro: 'La medición de gases de un permiso falla si una lectura sale de estos límites.',
    groups: {
      oxygen: 'Oxígeno',
      flammables: 'Gases inflamables',
      toxicGases: 'Gases tóxicos',
    },
    units: {
      percent: '%',
      percentLel: '% LIE',
      ppm: 'ppm',
    },
    scaffoldValidity: 'Validez de la etiqueta verde',
    scaffoldValidityHint: 'Después, el andamio necesita otra inspección.',
  },
  gasLimits: {
    oxygenMinPercent: 'Oxígeno mínimo',
    oxygenMaxPercent: 'Oxígeno máximo',
    flammablesMaxPercentLel: 'Límite de inflamables',
    hotWorkFlammablesMaxPercentLel: 'Límite en trabajos en caliente',
    hydrogenSulphideMaxPpm: 'Límite de sulfuro de hidrógeno',
    carbonMonoxideMaxPpm: 'Límite de monóxido de carbono',
  },
  leaveTypes: {
    title: 'Tipos de ausencia',
    intro: 'Cada persona tiene un saldo de días por cada tipo en uso.',
    emptyTitle: 'No hay tipos de ausencia en uso',
    add: 'Añadir tipo',
    name: 'Nombre',
    namePlaceholder: 'P. ej., Permiso por estudios',
    nameHint: 'Todos empiezan con 0 días. Asígnalos en Saldos de ausencias.',
    inUse: 'En uso',
    inUseHint: 'Si lo apagas, nadie podrá pedirlo. Se conservan saldos y solicitudes.',
  },
  balances: {
    title: 'Saldos de ausencias',
    daysLeft: 'Días disponibles',
    usage: 'Este año: {{takenDays, number}} · por aprobar: {{pendingDays, number}}',
    emptyTitle: 'Aún no hay cambios',
    emptyMessage: 'Aquí aparecen los ajustes y las ausencias aprobadas.',
    adjust: 'Ajustar saldo',
    adjustMany: 'Ajustar a varias personas',
    scope: 'Para quién',
    everyone: 'Todos',
    selectedUsers: 'Elegir personas',
    allUserTypes: 'Empleados y contratistas',
    mode: 'Cambio',
    modes: {
      add: 'Sumar',
      subtract: 'Restar',
      set: 'Fijar',
    },
    modeHints: {
      add: 'Se suman a los días disponibles.',
      subtract: 'Ningún saldo puede bajar de cero.',
      set: 'Sustituye a los días disponibles.',
    },
    days: 'Número de días',
    halfDaysOnly: 'Usa días enteros o medios días.',
    reasonPlaceholder: 'P. ej., asignación anual',
    reasonHint: 'Cada persona lo verá en el historial de su saldo.',
    apply: 'Aplicar',
    confirmTitles: {
      add: '¿Sumar {{days}} a {{leaveType}}?',
      subtract: '¿Restar {{days}} de {{leaveType}}?',
      set: '¿Fijar {{leaveType}} en {{days}}?',
    },
    confirmMessage: 'Cambiará el saldo de todas las personas elegidas.',
    changed_one: '{{count, number}} saldo cambiado',
    changed_other: '{{count, number}} saldos cambiados',
  },
};
