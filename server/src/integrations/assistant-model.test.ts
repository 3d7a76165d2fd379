import { describe, expect, it } from 'vitest';
import {
  respondWithContent,
  respondWithJson,
  respondWithReply,
  startOpenAiMock,
} from '../../test/openai-mock.ts';
import { createAssistantModel } from './assistant-model.ts';

const request = {
  instructions: 'Instructions',
  data: { records: [] },
  messages: [{ role: 'user', content: 'Question' }],
};

describe('createAssistantModel', () => {
  it.each([{ OPENAI_API_KEY: 'key' }, { OPENAI_MODEL: 'model' }])(
    'returns null with only %o',
    (settings) => {
      expect(createAssistantModel(settings)).toBeNull();
    },
  );
});

describe('generateReply', () => {
  it('posts to the configured address with the key and model, and storage off', async () => {
    const mock = await startOpenAiMock();

    await mock.assistantModel.generateReply(request);

    expect(mock.requests).toMatchObject([
      {
        url: '/v1/responses',
        headers: { authorization: 'Bearer test-api-key' },
        body: { model: 'test-model', store: false, instructions: 'Instructions' },
      },
    ]);
  });

  it('asks for strict structured output', async () => {
    const mock = await startOpenAiMock();

    await mock.assistantModel.generateReply(request);

    expect(mock.requests[0].body.text.format).toMatchObject({
      type: 'json_schema',
      strict: true,
      schema: { required: ['text', 'citedRecordIds', 'draft'], additionalProperties: false },
    });
  });

  it('gives the model no tools', async () => {
    const mock = await startOpenAiMock();

    await mock.assistantModel.generateReply(request);

    expect(mock.requests[0].body).not.toHaveProperty('tools');
  });

  it('returns the parsed reply', async () => {
    const mock = await startOpenAiMock({ handler: respondWithReply({ text: 'Wear a harness' }) });

    const reply = await mock.assistantModel.generateReply(request);

    expect(reply).toEqual({ text: 'Wear a harness', citedRecordIds: [], draft: null });
  });

  it.each([
    ['headers never arrive', () => undefined],
    [
      'body never ends',
      (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{'),
    ],
  ])('rejects with timeout when the %s', async (_name, handler) => {
    const mock = await startOpenAiMock({ handler, timeoutMs: 200 });

    const reply = mock.assistantModel.generateReply(request);

    await expect(reply).rejects.toMatchObject({ reason: 'timeout' });
  });

  it.each([
    ['unreachable', 'a dropped connection', (response) => response.destroy()],
    ['rateLimited', 'status 429', respondWithJson(429, { error: { code: 'rate_limit_exceeded' } })],
    ['requestFailed', 'status 401', respondWithJson(401, { error: { code: 'invalid_api_key' } })],
    ['requestFailed', 'status 500', respondWithJson(500, { error: { code: 'server_error' } })],
    ['refused', 'a refusal', respondWithContent({ type: 'refusal', refusal: 'I cannot help' })],
    [
      'incomplete',
      'truncated output',
      respondWithContent(
        { type: 'output_text', text: '{"text":"Wear a' },
        { status: 'incomplete', incomplete_details: { reason: 'max_output_tokens' } },
      ),
    ],
    ['invalidOutput', 'plain text', respondWithContent({ type: 'output_text', text: 'Hello' })],
    ['invalidOutput', 'another schema', respondWithReply({ text: 7 })],
    ['invalidOutput', 'an HTML page', (response) => response.end('<html></html>')],
  ])('rejects with %s for %s, without a retry', async (reason, _name, handler) => {
    const mock = await startOpenAiMock({ handler });

    const reply = mock.assistantModel.generateReply(request);

    await expect(reply).rejects.toMatchObject({ reason });
    expect(mock.requests).toHaveLength(1);
  });

  it("keeps the provider's error text, which can quote the key, out of the error", async () => {
    const error = { code: 'invalid_api_key', message: 'Incorrect API key: test-api-key' };
    const mock = await startOpenAiMock({ handler: respondWithJson(401, { error }) });

    const reply = mock.assistantModel.generateReply(request);

    await expect(reply).rejects.toThrow(/^status \(401\), code \(invalid_api_key\)$/);
  });
});
