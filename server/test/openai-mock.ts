import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createAssistantModel } from '../src/integrations/assistant-model.ts';

/** A handler that answers with the JSON `body`. */
export function respondWithJson(status, body) {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  };
}

/** A handler that answers with a Responses API object, whose one message holds `content`. */
export function respondWithContent(content, fields = {}) {
  return respondWithJson(200, {
    id: 'resp_1',
    object: 'response',
    status: 'completed',
    error: null,
    incomplete_details: null,
    output: [{ id: 'msg_1', type: 'message', role: 'assistant', content: [content] }],
    ...fields,
  });
}

/** A handler that answers with a completed structured reply. */
export function respondWithReply(reply = {}) {
  const text = JSON.stringify({ text: 'A reply', citedRecordIds: [], draft: null, ...reply });
  return respondWithContent({ type: 'output_text', text, annotations: [] });
}

/** Starts a mock of OpenAI's API on loopback for this test, and points the real adapter at it. */
export async function startOpenAiMock({ handler = respondWithReply(), timeoutMs } = {}) {
  const mock = { handler, requests: [] };
  const server = createServer(async (request, response) => {
    mock.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    await mock.handler(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const settings = {
    OPENAI_API_KEY: 'test-api-key',
    OPENAI_MODEL: 'test-model',
    OPENAI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
  };
  return Object.assign(mock, { assistantModel: createAssistantModel(settings, timeoutMs) });
}
