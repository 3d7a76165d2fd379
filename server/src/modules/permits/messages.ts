import type { NotificationText } from '../notifications/notify.ts';
import type { SuspensionCause } from './schemas.ts';

export interface PermitReference {
  number: string;
  title: string;
}

/** Every body starts with the permit's title, which crews know better than its number. */
function createText(
  permit: PermitReference,
  wording: Record<keyof NotificationText, [title: string, body: string]>,
): NotificationText {
  return {
    en: { title: wording.en[0], body: `${permit.title} · ${wording.en[1]}` },
    es: { title: wording.es[0], body: `${permit.title} · ${wording.es[1]}` },
  };
}

export function createRequestedText(permit: PermitReference, requesterName: string) {
  return createText(permit, {
    en: [`${permit.number} needs your approval`, `Requested by ${requesterName}`],
    es: [`${permit.number} necesita tu aprobación`, `Solicitado por ${requesterName}`],
  });
}

export function createApprovedText(permit: PermitReference) {
  return createText(permit, {
    en: [`${permit.number} was approved`, 'Activate it before work starts'],
    es: [`${permit.number} fue aprobado`, 'Actívalo antes de empezar el trabajo'],
  });
}

export function createRejectedText(permit: PermitReference, comment: string) {
  return createText(permit, {
    en: [`${permit.number} was rejected`, comment],
    es: [`${permit.number} fue rechazado`, comment],
  });
}

export function createAmendedText(permit: PermitReference) {
  return createText(permit, {
    en: [`${permit.number} was changed`, 'Check the crew and the end time'],
    es: [`${permit.number} fue modificado`, 'Revisa la cuadrilla y la hora de fin'],
  });
}

export function createStandbyText(permit: PermitReference) {
  return createText(permit, {
    en: [`You are on watch for ${permit.number}`, 'Read the permit before work starts'],
    es: [`Te toca vigilar en ${permit.number}`, 'Lee el permiso antes de empezar el trabajo'],
  });
}

export function createWithdrawnText(permit: PermitReference) {
  return createText(permit, {
    en: [`${permit.number} was withdrawn`, 'Do not start this work'],
    es: [`${permit.number} fue retirado`, 'No empieces este trabajo'],
  });
}

export function createActivatedText(permit: PermitReference) {
  return createText(permit, {
    en: [`${permit.number} is live`, 'Work can start'],
    es: [`${permit.number} está activo`, 'El trabajo puede empezar'],
  });
}

export function createSuspendedText(
  permit: PermitReference,
  cause: SuspensionCause,
  reason: string | null,
) {
  const [english, spanish] = (
    {
      manual: [`${reason}`, `${reason}`],
      gas_test: ['A gas test failed', 'Falló una prueba de gases'],
      height_check: ['A height check failed', 'Falló una revisión de altura'],
      scaffold: [`Scaffold ${reason} must not be used`, `No se puede usar el andamio ${reason}`],
      jha: [`${reason} changed and needs signing again`, `${reason} cambió y hay que firmarlo`],
      muster: ['Go to your muster point', 'Ve a tu punto de reunión'],
    } as const
  )[cause];
  return createText(permit, {
    en: [`Stop work: ${permit.number} is suspended`, english],
    es: [`Detén el trabajo: ${permit.number} está suspendido`, spanish],
  });
}

export function createFitnessMissingText(permit: PermitReference) {
  return createText(permit, {
    en: [`Stop work: ${permit.number} is suspended`, 'Declare fitness for the whole crew'],
    es: [
      `Detén el trabajo: ${permit.number} está suspendido`,
      'Declara la aptitud de toda la cuadrilla',
    ],
  });
}

export function createDelayedSuspensionText(permit: PermitReference, reason: string) {
  return createText(permit, {
    en: [`An earlier stop on ${permit.number} arrived late`, reason],
    es: [`Una parada anterior de ${permit.number} llegó tarde`, reason],
  });
}

export function createCheckFailedText(permit: PermitReference) {
  return createText(permit, {
    en: [`A check failed on ${permit.number}`, 'Work cannot start yet'],
    es: [`Falló una comprobación de ${permit.number}`, 'El trabajo aún no puede empezar'],
  });
}

export function createResumedText(permit: PermitReference) {
  return createText(permit, {
    en: [`${permit.number} was resumed`, 'Work can continue'],
    es: [`${permit.number} fue reanudado`, 'El trabajo puede continuar'],
  });
}

export function createClosedText(permit: PermitReference) {
  return createText(permit, {
    en: [`${permit.number} is closed`, 'No more work under this permit'],
    es: [`${permit.number} está cerrado`, 'Ya no se puede trabajar con este permiso'],
  });
}

export function createAwaitingClosureConfirmationText(permit: PermitReference) {
  return createText(permit, {
    en: [`${permit.number} has ended`, 'Confirm that the crew is out and the area is safe'],
    es: [`${permit.number} ha terminado`, 'Confirma que todos salieron y que la zona es segura'],
  });
}

export function createEndingText(permit: PermitReference, endTime: string) {
  return createText(permit, {
    en: [`${permit.number} ends at ${endTime}`, 'Finish the work or ask for more time'],
    es: [`${permit.number} termina a las ${endTime}`, 'Termina el trabajo o pide más tiempo'],
  });
}

export function createGasTestDueText(permit: PermitReference, dueTime: string) {
  return createText(permit, {
    en: [`Gas test due on ${permit.number}`, `Test again by ${dueTime}`],
    es: [`Toca prueba de gases en ${permit.number}`, `Repítela antes de las ${dueTime}`],
  });
}

export function createScaffoldDueText(permit: PermitReference, tag: string) {
  return createText(permit, {
    en: [`Scaffold ${tag} is due for inspection`, `It is used by ${permit.number}`],
    es: [`Toca inspeccionar el andamio ${tag}`, `Se usa en ${permit.number}`],
  });
}
