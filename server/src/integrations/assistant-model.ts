import OpenAI from 'openai';
import { zodTextFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import type { Environment } from '../environment.ts';
import { JhaControlLevelSchema } from '../modules/jhas/schemas.ts';

/** Leaves time for the context queries and the network inside the app's 20 s timeout. */
const MODEL_TIMEOUT_MS = 16_000;
const MAX_OUTPUT_TOKENS = 4000;

const ModelReplySchema = z.object({
  text: z.string().describe('The reply, as plain text'),
  citedRecordIds: z.array(z.string()).describe('The id of each record that the reply relies on'),
  draft: z.union([
    z.object({ type: z.literal('incidentDescription'), description: z.string() }),
    z.object({
      type: z.literal('jhaSteps'),
      job: z.string(),
      steps: z.array(
        z.object({
          text: z.string(),
          hazard: z.string(),
          control: z.string(),
          controlLevel: z.enum(JhaControlLevelSchema.options),
        }),
      ),
    }),
    z.null(),
  ]),
});
export type ModelReply = z.infer<typeof ModelReplySchema>;

export interface ModelMessage {
  role: 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  /** Written by the server. Holds no text that a user entered. */
  instructions: string;
  /** What the reply may draw on. It holds users' text, so it is sent as JSON, never as instructions. */
  data: { records: { id: string; number: string | null; title: string }[] };
  /** The conversation, oldest first, ending with the message to answer. */
  messages: ModelMessage[];
  /** The draft that `instructions` ask for, if any. */
  draftType?: NonNullable<ModelReply['draft']>['type'];
}

export type ModelFailureReason =
  | 'timeout'
  | 'unreachable'
  | 'rateLimited'
  | 'requestFailed'
  | 'refused'
  | 'incomplete'
  | 'invalidOutput';

/** `message` is logged, so it holds neither users' text nor the provider's error text. */
export class AssistantModelError extends Error {
  constructor(
    readonly reason: ModelFailureReason,
    message: string,
  ) {
    super(message);
  }
}

export interface AssistantModel {
  /** Rejects with an `AssistantModelError` when there is no usable reply. */
  generateReply(request: ModelRequest): Promise<ModelReply>;
}

function convertToModelError(error: unknown, signal: AbortSignal): AssistantModelError {
  if (signal.aborted) return new AssistantModelError('timeout', 'The request exceeded timeoutMs');
  if (error instanceof OpenAI.APIConnectionError) {
    return new AssistantModelError('unreachable', 'The connection to OPENAI_BASE_URL failed');
  }
  if (error instanceof OpenAI.APIError) {
    const reason = error instanceof OpenAI.RateLimitError ? 'rateLimited' : 'requestFailed';
    return new AssistantModelError(reason, `status (${error.status}), code (${error.code})`);
  }
  const errorName = error instanceof Error ? error.name : typeof error;
  return new AssistantModelError('invalidOutput', `Reading the response threw ${errorName}`);
}

type ModelSettings = Pick<Environment, 'OPENAI_API_KEY' | 'OPENAI_MODEL' | 'OPENAI_BASE_URL'>;

/** Returns null unless both `OPENAI_API_KEY` and `OPENAI_MODEL` are set. */
export function createAssistantModel(
  { OPENAI_API_KEY, OPENAI_MODEL, OPENAI_BASE_URL }: ModelSettings,
  timeoutMs = MODEL_TIMEOUT_MS,
): AssistantModel | null {
  if (!OPENAI_API_KEY || !OPENAI_MODEL) return null;
  const client = new OpenAI({ apiKey: OPENAI_API_KEY, baseURL: OPENAI_BASE_URL, maxRetries: 0 });
  const format = zodTextFormat(ModelReplySchema, 'assistant_reply');

  async function requestResponse({ instructions, data, messages }: ModelRequest) {
    // The SDK's own `timeout` ends at the response headers. A signal also covers a stalled body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await client.responses.parse(
        {
          model: OPENAI_MODEL,
          store: false,
          max_output_tokens: MAX_OUTPUT_TOKENS,
          instructions,
          input: [{ role: 'user', content: JSON.stringify(data) }, ...messages],
          text: { format },
        },
        { signal },
      );
    } catch (error) {
      throw convertToModelError(error, signal);
    }
  }

  return {
    async generateReply(request) {
      const response = await requestResponse(request);
      if (response.status !== 'completed') {
        const cause = response.incomplete_details?.reason ?? response.error?.code;
        throw new AssistantModelError(
          'incomplete',
          `status (${response.status}), cause (${cause})`,
        );
      }
      if (response.output_parsed === null) {
        throw new AssistantModelError('refused', 'The completed response has no output_text');
      }
      return response.output_parsed;
    },
  };
}
