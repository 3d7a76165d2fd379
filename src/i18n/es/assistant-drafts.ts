import type { assistantDrafts as english } from '../en/assistant-drafts';

export const assistantDrafts: typeof english = {
  generate: 'Redactar un borrador',
  changeNotes: 'Cambiar mis notas',
  review: 'El asistente puede equivocarse. Revisa cada línea antes de usarla.',
  continueWithout: 'Seguir sin él',
  incidentDescription: {
    button: 'Redactar con el asistente',
    notes: 'Tus notas',
    notesHint: 'Valen palabras sueltas: quién, qué, dónde y qué se hizo.',
    use: 'Usar esta descripción',
  },
  jhaSteps: {
    button: 'Redactar con el asistente',
    notes: 'El trabajo',
    notesHint: 'Indica el equipo, el producto y el lugar.',
    use_one: 'Añadir {{count}} paso',
    use_other: 'Añadir {{count}} pasos',
  },
};
