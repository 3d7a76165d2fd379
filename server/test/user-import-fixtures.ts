import { createAdministeredOrganization } from './administration-fixtures.ts';

/** An organization with import helpers. In a CSV text, `{zoe}` stands for a unique username. */
export async function createImportFixture(options) {
  const organization = await createAdministeredOrganization(options);
  const { admin, createUsername } = organization;

  function uploadFile(content, fileName = 'people.csv') {
    const data =
      typeof content === 'string'
        ? content.replace(/{(\w+)}/g, (_match, name) => createUsername(name))
        : content;
    const form = new FormData();
    form.set('file', new File([data], fileName));
    return admin.post('/user-imports', form);
  }

  async function previewRows(content, fileName) {
    const { body } = await uploadFile(content, fileName);
    return (await admin.get(`/user-imports/${body.id}/rows`)).body.items;
  }

  const applyImport = ({ id }) => admin.post(`/user-imports/${id}/apply`);
  const importFile = async (content) => applyImport((await uploadFile(content)).body);

  async function findUser(name) {
    const { body } = await admin.get(`/users?search=${createUsername(name)}`);
    return body.items[0] && (await admin.get(`/users/${body.items[0].id}`)).body;
  }

  return { ...organization, uploadFile, previewRows, applyImport, importFile, findUser };
}
