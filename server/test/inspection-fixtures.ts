import { createTestOrganization } from './test-organization.ts';

/** An organization with an inspector, a reviewer, a worker and the five-item site walk. */
export async function createInspectionFixture() {
  const organization = await createTestOrganization();
  const inspector = await organization.createUser({ roles: ['safety_officer'] });
  const reviewer = await organization.createUser({ roles: ['manager'] });
  const worker = await organization.createUser();
  const { body } = await inspector.get('/checklist-templates');
  const template = body.items.find(({ name }) => name === 'Site walk');

  /** Each element of `results` is a result, or an answer without its `itemId`. */
  const buildAnswers = (results) =>
    results.map((result, index) => ({
      itemId: template.items[index].id,
      ...(typeof result === 'string' ? { result } : result),
    }));

  const submitInspection = (
    results = ['pass', 'pass', 'pass', 'fail', 'na'],
    fields = {},
    headers = {},
  ) =>
    inspector.post(
      '/inspections',
      {
        siteId: organization.site.id,
        templateId: template.id,
        items: template.items,
        answers: buildAnswers(results),
        ...fields,
      },
      headers,
    );

  return { organization, inspector, reviewer, worker, template, buildAnswers, submitInspection };
}
