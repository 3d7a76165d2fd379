import type { clock as english } from '../en/clock';

export const clock: typeof english = {
  in: 'Fichar entrada',
  out: 'Fichar salida',
  clockedIn: 'Entrada fichada',
  clockedOut: 'Salida fichada',
  notClockedIn: 'Sin fichar',
  clockedOutAt: 'Salida fichada a las {{time}}',
  onSiteSince: 'En el centro desde las {{time}}',
  shiftStarts: 'El turno {{shift}} empieza a las {{time}}',
  shiftStarted: 'El turno {{shift}} empezó a las {{time}}',
  shiftEnded: 'El turno {{shift}} terminó a las {{time}}',
  noShift: 'Hoy no tienes turno',
  worksOffline: 'Puedes fichar sin cobertura',
  shiftProgress: 'Avance del turno',
  missedClockOut: 'No fichaste la salida el {{date}}. Toca para corregir tus horas.',
  forgotToClockOut: 'Olvidé fichar la salida',
  reminderTitle: 'Tu turno ha terminado',
  reminderBody: 'Aún no has fichado la salida. Hazlo al marcharte.',
  insideSite: 'Dentro del centro',
  fromCentre: 'a {{distance}} del punto central',
  accuracy: 'GPS ±{{distance}}',
  locateAgain: 'Actualizar posición',
  pinRequired: 'Coloca antes el punto donde estás.',
  reasonRequired: 'Indica un motivo para continuar.',
  reasonPlaceholder: 'P. ej., estoy en el muelle',
  flags: {
    outside_geofence: 'Fuera del centro',
    low_accuracy: 'GPS débil',
    mocked: 'Posición simulada',
    manual_pin: 'Colocado a mano',
  },
  flagHints: {
    outside_geofence: 'Estás fuera del centro. Tu supervisor verá este motivo.',
    low_accuracy:
      'El GPS es demasiado débil para situarte en el centro. Tu supervisor verá este motivo.',
    mocked: 'Este teléfono indica una posición simulada. Tu supervisor verá este motivo.',
    manual_pin: 'La posición se ha colocado a mano. Tu supervisor verá este motivo.',
  },
  failures: {
    denied: 'Lanyard no puede usar tu ubicación. Permítelo en Ajustes o indica abajo dónde estás.',
    switchedOff:
      'La ubicación está desactivada en este teléfono. Actívala en Ajustes o indica abajo dónde estás.',
    noFix: 'El GPS no te encuentra. Prueba al aire libre o indica abajo dónde estás.',
  },
  errors: {
    CLOCK_REASON_REQUIRED: 'Esta posición necesita un motivo.',
    CLOCK_EVENT_TOO_OLD:
      'Tiene más de {{maxDelayDays}} días. Solicita una corrección para ese día.',
    ALREADY_CLOCKED_IN: 'Ya habías fichado la entrada.',
    NOT_CLOCKED_IN: 'No hay ninguna entrada que cerrar.',
    CLOCK_OUT_BEFORE_CLOCK_IN: 'La salida debe ser posterior a la entrada.',
    ATTENDANCE_OVERLAP: 'Esa hora se solapa con horas ya registradas.',
  },
};
