import { screen } from '@testing-library/react-native';
import {
  createAssistantHandlers,
  createChatMessage,
} from '../../../dev/in-memory-server/assistant';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { launchApp, pressButton, renderApp, typeText } from '../../../test/render-app';
import { chatStore, saveUnsentChatMessage } from '../../store/chat-store';

const QUESTION = 'Is the crane free?';
const ANSWER = 'It is free after 14:00.';

function renderChat({ reply = { text: ANSWER }, history } = {}) {
  return renderApp({ path: 'assistant', handlers: createAssistantHandlers(reply, history) });
}

async function sendMessage(message = QUESTION) {
  await typeText('Your message', message);
  await pressButton('Send');
}

function refuseNextMessage({ handlers }, ...refusal) {
  handlers.sendChatMessage = jest
    .fn(handlers.sendChatMessage)
    .mockRejectedValueOnce(createRefusal(...refusal));
}

describe('the assistant chat', () => {
  it('sends a starter question in words', async () => {
    const { server } = await renderChat();

    await pressButton('When is my next shift?');

    expect(server.listRequests('sendChatMessage')[0].args[0].message).toBe(
      'When is my next shift?',
    );
  });

  it.each([
    [503, 'ASSISTANT_UNAVAILABLE'],
    [429, 'RATE_LIMITED'],
  ])('keeps the message and says "Assistant unavailable" after a %i', async (status, code) => {
    const { server } = await renderChat();
    refuseNextMessage(server, status, code, { retryAfterSeconds: 90 });

    await sendMessage();

    expect(await screen.findByText('Assistant unavailable')).toBeOnTheScreen();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('retries a message with the same id', async () => {
    const { server } = await renderChat();
    refuseNextMessage(server, 503, 'ASSISTANT_UNAVAILABLE');
    await sendMessage();

    await pressButton('Try again');

    await screen.findByText(ANSWER);
    const [firstRequest, secondRequest] = server.listRequests('sendChatMessage');
    expect(secondRequest.args).toEqual(firstRequest.args);
  });

  it('offers a retry for a stored message that has no reply', async () => {
    await renderChat({ history: [createChatMessage()] });

    await pressButton('Try again');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });

  it('keeps the message and says "Offline – try later" without a connection', async () => {
    const { server } = await renderChat();
    await screen.findByText('Try asking');
    server.isReachable = false;

    await sendMessage();

    expect(await screen.findAllByText('Offline – try later')).not.toEqual([]);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('keeps a message that never reached the server across a restart', async () => {
    const { server, services } = await renderChat();
    await screen.findByText('Try asking');
    server.isReachable = false;
    await sendMessage();
    await screen.unmount();
    server.isReachable = true;
    await launchApp(services, 'assistant');

    await pressButton('Try again');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });

  it("deletes the phone's copy of a message that the server has stored", async () => {
    await renderChat();

    await sendMessage();

    await screen.findByText(ANSWER);
    expect(chatStore.useStore.getState().messages).toEqual([]);
  });

  it("hides another user's unsent message", async () => {
    await saveUnsentChatMessage({ userId: 'another-user', id: 'message-1', message: QUESTION });

    await renderChat();

    expect(await screen.findByText('Try asking')).toBeOnTheScreen();
  });

  it('does not send a message over the length limit', async () => {
    await renderChat();

    await typeText('Your message', 'a'.repeat(10_001));

    expect(screen.getByText('Use at most 10,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('opens an incident draft in the form without saving it', async () => {
    const draft = { type: 'incidentDescription', description: 'A hose burst at the jetty.' };
    const { server } = await renderChat({ reply: { text: '', draft } });
    await sendMessage();

    await pressButton('Review in the form');

    expect(await screen.findByDisplayValue(draft.description)).toBeOnTheScreen();
    expect(server.listRequests('createIncident')).toEqual([]);
  });

  it('keeps the history when the user cancels clearing it', async () => {
    const { server, services } = await renderChat({ history: [createChatMessage()] });
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Clear chat');

    expect(server.listRequests('clearAssistantConversation')).toEqual([]);
  });
});
