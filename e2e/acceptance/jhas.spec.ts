import { createOrganization } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { listenOnLoopback, startApiServer } from '../support/servers';
import { expect, test } from '../support/test';

/** Points the test at its own server, whose model service drops every connection. */
const testWithUnreachableModel = test.extend({
  modelRequests: async ({ browserName: _browserName }, provide) => provide([]),
  organization: async ({ modelRequests }, provide) => {
    const modelService = await listenOnLoopback((request) => {
      modelRequests.push(request.url);
      request.socket.destroy();
    });
    const api = await startApiServer({
      isSeeded: false,
      environment: {
        OPENAI_API_KEY: 'test-key',
        OPENAI_MODEL: 'test-model',
        OPENAI_BASE_URL: modelService.url,
      },
    });
    const sharedEnvironment = {
      E2E_API_URL: process.env.E2E_API_URL,
      E2E_DATABASE_URL: process.env.E2E_DATABASE_URL,
    };
    Object.assign(process.env, { E2E_API_URL: api.url, E2E_DATABASE_URL: api.databaseUrl });
    try {
      await provide(await createOrganization());
    } finally {
      Object.assign(process.env, sharedEnvironment);
      await Promise.all([api.stop(), modelService.stop()]);
    }
  },
});

async function openJhaForm(page, worker, job) {
  await openApp(page, worker, 'jhas');
  await page.getByRole('button', { name: 'New JHA' }).click();
  await page.getByRole('textbox', { name: 'What is the job?' }).fill(job);
}

test('a worker writes a JHA with a scored step and signs it', async ({ page, organization }) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openJhaForm(page, worker, 'Replace a pump seal');

  await page.getByRole('button', { name: 'Add a step' }).click();
  await page.getByRole('textbox', { name: 'What do you do?' }).fill('Isolate the pump');
  await page.getByRole('textbox', { name: 'What could hurt someone?' }).fill('Unexpected start');
  await page.getByRole('textbox', { name: 'How do you prevent it?' }).fill('Lock out the breaker');
  await page.getByRole('button', { name: /^Kind of control/ }).click();
  await page.getByRole('radio', { name: 'Engineering' }).click();
  await page.getByRole('button', { name: /^Risk before/ }).click();
  await page.getByRole('radio', { name: 'Possible, Serious' }).click();
  await page.getByRole('button', { name: 'Save JHA' }).click();
  await page.getByRole('button', { name: 'Sign', exact: true }).click();

  await expect(getVisibleText(page, 'The whole crew has signed')).toBeVisible();
  expect((await worker.get('/jhas')).items).toMatchObject([
    { status: 'signed', highestRiskBefore: 12 },
  ]);
});

testWithUnreachableModel(
  'check 12: the JHA form saves while the assistant is unavailable',
  async ({ page, organization, modelRequests }) => {
    const worker = await organization.createUser('Ravi Kumar');
    await openJhaForm(page, worker, 'Replace a pump seal');

    await page.getByRole('button', { name: 'Draft steps with the assistant' }).click();
    await page.getByRole('button', { name: 'Write a draft' }).click();
    await expect(page.getByRole('alert')).toContainText('Assistant unavailable');
    await page.getByRole('button', { name: 'Continue without it' }).click();
    await page.getByRole('button', { name: 'Save JHA' }).click();

    await expect(getVisibleText(page, 'JHA saved')).toBeVisible();
    expect(modelRequests).not.toEqual([]);
    expect((await worker.get('/jhas')).items).toMatchObject([
      { job: 'Replace a pump seal', status: 'draft' },
    ]);
  },
);
