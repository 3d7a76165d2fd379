import type {
  AssistantModel,
  ModelReply,
  ModelRequest,
} from '../src/integrations/assistant-model.ts';

const MAX_CITED_RECORD_COUNT = 3;

const JHA_REPLY: ModelReply = {
  text: 'Here is a first draft. Walk the job with your crew and change what does not fit.',
  citedRecordIds: [],
  draft: {
    type: 'jhaSteps',
    job: 'Replace a flange gasket',
    steps: [
      {
        text: 'Isolate, drain and vent the line',
        hazard: 'Trapped pressure or product',
        control: 'Lock and tag both valves, then prove zero pressure at the bleed',
        controlLevel: 'engineering',
      },
      {
        text: 'Break the flange',
        hazard: 'Residue spraying onto face and hands',
        control: 'Wear a face shield and chemical gloves, and loosen the far bolts first',
        controlLevel: 'ppe',
      },
      {
        text: 'Fit the gasket and return to service',
        hazard: 'A leak on start-up',
        control: 'Torque in a cross pattern, then leak test with the area barriered off',
        controlLevel: 'administrative',
      },
    ],
  },
};

function createCannedReply({ data, messages, draftType }: ModelRequest): ModelReply {
  const message = messages.at(-1)?.content ?? '';
  const isDraftRequest = draftType === undefined && /draft|write|redact/i.test(message);
  if (draftType === 'jhaSteps' || (isDraftRequest && /jha|hazard|riesgo/i.test(message))) {
    return JHA_REPLY;
  }
  if (draftType === 'incidentDescription' || isDraftRequest) {
    const description = `What happened: ${message}\n\nImmediate action: [what was done to make the area safe]`;
    return {
      text: 'Here is a draft. Check each fact and fill in the part in brackets.',
      citedRecordIds: [],
      draft: { type: 'incidentDescription', description },
    };
  }
  const records = data.records.slice(0, MAX_CITED_RECORD_COUNT);
  const lines = records.map(({ number, title }) => `• ${number ? `${number}: ` : ''}${title}`);
  return {
    text:
      records.length > 0
        ? ['These are the records to look at first:', ...lines].join('\n')
        : 'I found no record about that. If a job feels unsafe, stop and talk to your supervisor.',
    citedRecordIds: records.map((record) => record.id),
    draft: null,
  };
}

/** Answers with canned text, citing the first records of the context. */
export function createFakeAssistantModel(): AssistantModel {
  return { generateReply: async (request) => createCannedReply(request) };
}
