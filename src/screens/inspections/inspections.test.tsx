import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationRouteContext } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { use } from 'react';
import {
  createChecklist,
  createInspection,
  createInspectionHandlers,
} from '../../../dev/in-memory-server/inspections';
import { advanceTime, launchApp, pressButton, renderApp, typeText } from '../../../test/render-app';
import { refreshQueries } from '../../api/query-client';
import * as textModule from '../../components/Text';
import { draftStore } from '../../store/draft-store';

let textSpy;

const permissions = ['inspections.run', 'inspections.review'];

async function startInspection() {
  await pressButton('New inspection');
  await pressButton(/Site walk/, 'radio');
  await pressButton('Start inspection');
}

async function renderAnswering(itemCount) {
  const handlers = createInspectionHandlers(createChecklist(itemCount));
  const session = await renderApp({ path: 'inspections', permissions, handlers });
  await startInspection();
  return session;
}

async function answerItem(number, result) {
  const group = await screen.findByLabelText(`${number}. Check ${number}`);
  await fireEvent.press(within(group).getByLabelText(result));
}

/** Ends the app without its unmount handlers: only what was already in storage survives. */
async function killProcess() {
  const storedDrafts = await AsyncStorage.getItem('lanyard.drafts');
  await screen.unmount();
  draftStore.useStore.setState({ drafts: [] });
  await AsyncStorage.setItem('lanyard.drafts', storedDrafts);
  await draftStore.useStore.persist.rehydrate();
}

/** Every part of a screen shows text, so the renders of `Text` list the parts that have rendered. */
function recordRenderedTexts(routeName) {
  const { Text } = textModule;
  const texts = [];
  textSpy = jest.spyOn(textModule, 'Text').mockImplementation(function RecordedText(props) {
    if (use(NavigationRouteContext)?.name === routeName) texts.push(props.children);
    return <Text {...props} />;
  });
  return texts;
}

afterEach(() => textSpy?.mockRestore());

function renderDetail(inspection) {
  const handlers = createInspectionHandlers(createChecklist(1), inspection);
  return renderApp({ path: `inspections/${inspection.id}`, permissions, handlers });
}

describe('answering an inspection', () => {
  it('renders only the answered item and the progress bar of a 300-item checklist', async () => {
    const renderedTexts = recordRenderedTexts('InspectionForm');
    await renderAnswering(300);
    await answerItem(2, 'Pass');
    await advanceTime(1000);
    renderedTexts.length = 0;

    await answerItem(1, 'Pass');
    await advanceTime(1000);

    expect(renderedTexts.sort()).toEqual(
      [
        '1. Check 1',
        'Pass',
        'Fail',
        'N/A',
        'Comment',
        'Photo',
        '2 of 300 answered',
        '100% compliance',
      ].sort(),
    );
  });

  it('restores 12 answers after the process is killed with the camera open', async () => {
    const { services } = await renderAnswering(19);
    for (let number = 1; number <= 12; number++) await answerItem(number, 'Pass');
    await pressButton('Photo of item 12');
    await pressButton('Camera');
    await screen.findByLabelText('Take photo');

    await killProcess();
    await launchApp(services, 'inspections');
    await pressButton(/Site walk/);

    expect(await screen.findByText('12 of 19 answered')).toBeOnTheScreen();
  });

  it('offers no submission while an item is unanswered', async () => {
    await renderAnswering(2);

    await answerItem(1, 'Pass');

    expect(screen.getByText('Next unanswered')).toBeOnTheScreen();
    expect(screen.queryByText('Submit for review')).not.toBeOnTheScreen();
  });

  it('shows compliance as not applicable when every answer is N/A', async () => {
    await renderAnswering(1);

    await answerItem(1, 'N/A');

    expect(screen.getByText('Compliance not applicable')).toBeOnTheScreen();
  });

  it('submits the items as they were at the start when the checklist has changed', async () => {
    const { server } = await renderAnswering(2);
    await answerItem(1, 'Pass');
    server.handlers.listChecklistTemplates = () => ({ items: [createChecklist(1)] });
    await act(refreshQueries);

    await answerItem(2, 'Fail');
    await pressButton('Submit for review');

    await screen.findByText('Inspection submitted');
    expect(server.listRequests('submitInspection')[0].args[0].items).toEqual(
      createChecklist(2).items,
    );
  });

  it('sends the comment and the chosen due date of a fail', async () => {
    const { server } = await renderAnswering(1);
    await answerItem(1, 'Fail');
    await typeText('Comment on item 1', 'Guard is missing');
    await pressButton('Action for Sam Reed, due 8 Mar');
    await pressButton(/^Due date/);
    await typeText('Due date picker', '2027-03-03');
    await pressButton('Done');

    await pressButton('Submit for review');

    await screen.findByText('Inspection submitted');
    expect(server.listRequests('submitInspection')[0].args[0].answers).toMatchObject([
      { result: 'fail', comment: 'Guard is missing', assigneeId: 'user-1', dueDate: '2027-03-03' },
    ]);
  });

  it('starts and submits offline, and shows the result as pending', async () => {
    const handlers = createInspectionHandlers(createChecklist(1));
    const { server } = await renderApp({ path: 'inspections', permissions, handlers });
    await screen.findByText('No inspections yet');
    server.isReachable = false;
    await startInspection();
    await answerItem(1, 'Pass');

    await pressButton('Submit for review');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('100% compliance')).toBeOnTheScreen();
  });

  it('keeps two drafts of the same checklist apart', async () => {
    const { services } = await renderAnswering(2);
    await answerItem(1, 'Pass');
    await advanceTime(1000);
    await killProcess();
    await launchApp(services, 'inspections');

    await startInspection();
    await answerItem(1, 'Fail');
    await advanceTime(1000);

    const { drafts } = draftStore.useStore.getState();
    expect(drafts.map(({ values }) => values.answers[0].result)).toEqual(['pass', 'fail']);
  });
});

describe('the inspection detail', () => {
  it('requires a comment to return an inspection', async () => {
    const { server } = await renderDetail(
      createInspection(['pass'], { allowedActions: ['accept', 'return'] }),
    );
    await pressButton('Return');

    await pressButton('Return inspection');

    expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
    expect(server.listRequests('returnInspection')).toEqual([]);
  });

  it('says that accepting needs a connection', async () => {
    const { server } = await renderDetail(
      createInspection(['pass'], { allowedActions: ['accept', 'return'] }),
    );
    await pressButton('Accept');
    server.isReachable = false;

    await pressButton('Accept inspection');

    expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
  });

  it('shows corrections that were resubmitted offline', async () => {
    const { server } = await renderDetail(
      createInspection(['fail'], { status: 'returned', allowedActions: ['resubmit'] }),
    );
    await pressButton('Correct and resubmit');
    await answerItem(1, 'Pass');
    server.isReachable = false;

    await pressButton('Resubmit for review');

    await screen.findByText('Pending');
    expect(screen.getByText('100% compliance')).toBeOnTheScreen();
  });

  it('words a changed answer in the timeline', async () => {
    const changes = [{ field: 'item.12', from: 'fail', to: 'na' }];
    const event = {
      id: 1,
      action: 'resubmitted',
      actor: null,
      at: '2027-03-01T03:00:00Z',
      changes,
    };

    await renderDetail(createInspection(['na'], { auditEvents: [event] }));

    expect(await screen.findByText('Changed: item 12, Fail → N/A')).toBeOnTheScreen();
  });
});
