import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createImportFixture } from '../../../test/user-import-fixtures.ts';

const readFixture = (fileName) =>
  readFile(new URL(`../../../test/fixtures/${fileName}`, import.meta.url));

describe('reading a file', () => {
  it.each([
    ['semicolons and a decimal comma', 'Username;Name;Annual leave\n{zoe};Zoë M;12,5'],
    ['tabs', 'Username\tName\tAnnual leave\n{zoe}\tZoë M\t12.5'],
    ['a byte-order mark and CRLF', '\ufeffUsername,Name,Annual leave\r\n{zoe},Zoë M,12.5\r\n'],
    ['other case and spaces', ' USER NAME , display_name ,ANNUAL\n {zoe} , Zoë  M , 12.5 '],
    ['a title and blank rows', 'Staff; March\n\nUsername,Name,Annual leave\n,,\n{zoe},Zoë M,12.5'],
    ['Spanish headings', 'Usuario;Nombre;Apellidos;Saldo Annual leave\n{zoe};Zoë;M;12,5'],
    ['extra columns', 'Badge,Username,Name,Annual leave\n7,{zoe},Zoë M,12.5'],
    ['a total row', 'Username,Name,Annual leave\n{zoe},Zoë M,12.5\nTotal,,12.5'],
    ['full-width digits', 'Username,Name,Annual leave\n{zoe},Zoë M,１２.５'],
    ['scientific notation', 'Username,Name,Annual leave\n{zoe},Zoë M,1.25E+01'],
    ['trailing zeros', 'Username,Name,Annual leave\n{zoe},Zoë M,12.5000'],
    ['terminal colour codes', 'Username;Name;Annual leave\n{zoe};\x1b[1;32mZoë M\x1b[0m;12,5'],
    ['a placeholder last name', 'Username,Name,Last name,Annual leave\n{zoe},Zoë M,N/A,12.5'],
    ['a NUL character', 'Username,Name,Annual leave\n{zoe},Zoë\0 M,12.5'],
  ])('accepts %s', async (_description, content) => {
    const { previewRows } = await createImportFixture();

    expect(await previewRows(content)).toMatchObject([
      { outcome: 'create', displayName: 'Zoë M', openingBalances: [{ days: 12.5 }] },
    ]);
  });

  it('reads the first XLSX sheet that has a header', async () => {
    const { previewRows } = await createImportFixture();

    const rows = await previewRows(await readFixture('users.xlsx'), 'users.xlsx');

    expect(rows).toMatchObject([
      { rowNumber: 4, displayName: 'Zoë Müller', openingBalances: [{ days: 12.5 }] },
    ]);
  });

  it('refuses a row with a formula error in an XLSX cell', async () => {
    const { previewRows } = await createImportFixture();

    const rows = await previewRows(await readFixture('users-with-error-cell.xlsx'), 'users.xlsx');

    expect(rows).toMatchObject([
      { errors: [{ code: 'INVALID_VALUE', field: 'trade', value: '#REF!' }] },
    ]);
  });

  it('refuses a row with a formula error in a CSV cell', async () => {
    const { previewRows } = await createImportFixture();

    const rows = await previewRows('Username,Name\n{zoe},#¡VALOR!');

    expect(rows[0].errors).toContainEqual({
      code: 'INVALID_VALUE',
      field: 'displayName',
      value: '#¡VALOR!',
    });
  });

  it('rejects a workbook that expands beyond the memory limit', async () => {
    const { uploadFile } = await createImportFixture();

    const { body } = await uploadFile(await readFixture('users-with-stray-cell.xlsx'), 'a.xlsx');

    expect(body.code).toBe('IMPORT_FILE_UNREADABLE');
  });

  it('names the encoding for a Windows-1252 file', async () => {
    const { uploadFile } = await createImportFixture();

    const { body } = await uploadFile(Buffer.from('Username,Name\nzoe,Zoë', 'latin1'));

    expect(body).toMatchObject({ code: 'IMPORT_FILE_NOT_UTF8', details: { encoding: 'UTF-8' } });
  });

  it.each([
    ['IMPORT_HEADER_MISSING', 'Badge,Name\n7,Zoë'],
    ['IMPORT_NO_ROWS', 'Username,Name\n'],
    ['IMPORT_DUPLICATE_COLUMN', 'Username,Phone,Mobile\nzoe,123,456'],
    ['IMPORT_CSV_MALFORMED', 'Username,Name\nzoe,"Zoë\nsam,Sam'],
    ['IMPORT_FILE_UNREADABLE', 'PK\x03\x04 truncated'],
    ['IMPORT_TOO_MANY_ROWS', `Username,Name\n${'zoe,Zoë\n'.repeat(20_001)}`],
  ])('returns 422 %s', async (code, content) => {
    const { uploadFile } = await createImportFixture();

    const { status, body } = await uploadFile(content);

    expect([status, body.code]).toEqual([422, code]);
  });

  it('reports the headings that it ignores', async () => {
    const { uploadFile } = await createImportFixture();

    const { body } = await uploadFile('Username,Name,Salary\n{zoe},Zoë,100');

    expect(body.ignoredHeadings).toEqual(['Salary']);
  });

  it.each(['en', 'es'])('matches every heading of the %s template', async (language) => {
    const { createUser, uploadFile } = await createImportFixture();
    const admin = await createUser({ roles: ['admin'], language });
    const template = await admin.get('/user-imports/template');

    const { body } = await uploadFile(`${template.text}{zoe},Zoë`);

    expect(body).toMatchObject({ ignoredHeadings: [], counts: { create: 1 } });
  });
});

describe('previewing rows', () => {
  it.each([
    ['Roles', 'Pilot', 'UNKNOWN_ROLE', 'roles'],
    ['Sites', 'Moon', 'UNKNOWN_SITE', 'sites'],
    ['Type', 'Visitor', 'INVALID_VALUE', 'type'],
    ['Phone', '9.19877E+11', 'INVALID_VALUE', 'phone'],
    ['Trade', 'x'.repeat(201), 'VALUE_TOO_LONG', 'trade'],
    ['Supervisor', 'nobody', 'UNKNOWN_SUPERVISOR', 'supervisor'],
    ['Supervisor', '{zoe}', 'OWN_SUPERVISOR', 'supervisor'],
    ['Annual leave', '1.500', 'INVALID_VALUE', 'openingBalance'],
    ['Annual leave', '12.25', 'INVALID_VALUE', 'openingBalance'],
    ['Annual leave', '-2', 'INVALID_VALUE', 'openingBalance'],
    ['Annual leave', '12,5', 'TOO_MANY_CELLS', null],
  ])('refuses case %# of column %s with its row number', async (heading, cell, code, field) => {
    const { previewRows } = await createImportFixture();

    const rows = await previewRows(`Staff\n\nUsername,Name,${heading}\n{zoe},Zoë,${cell}`);

    expect(rows).toMatchObject([{ rowNumber: 4, outcome: 'refused', errors: [{ code, field }] }]);
  });

  it('refuses both rows of a repeated username', async () => {
    const { previewRows } = await createImportFixture();

    const rows = await previewRows('Username,Name\n{zoe},Zoë\n{ZOE},Zoe');

    expect(rows.map((row) => row.errors[0].code)).toEqual(Array(2).fill('DUPLICATE_USERNAME'));
  });

  it("refuses another organization's username", async () => {
    const { previewRows } = await createImportFixture();
    const other = await createImportFixture();

    const [row] = await previewRows(`Username,Name\n${other.admin.username},Zoë`);

    expect(row.errors).toMatchObject([{ code: 'USERNAME_TAKEN' }]);
  });

  it('requires a site when the organization has several', async () => {
    const { previewRows, createSite } = await createImportFixture();
    await createSite();

    const [row] = await previewRows('Username,Name\n{zoe},Zoë');

    expect(row.errors).toMatchObject([{ code: 'VALUE_REQUIRED', field: 'sites' }]);
  });

  it('refuses a supervisor name that two users have', async () => {
    const { previewRows } = await createImportFixture();

    const [row] = await previewRows(
      'Username,Name,Supervisor\n{zoe},Zoë,Ada Admin\n{ada},Ada Admin',
    );

    expect(row.errors).toMatchObject([{ code: 'AMBIGUOUS_SUPERVISOR' }]);
  });

  it('refuses to demote the importing administrator', async () => {
    const { admin, previewRows } = await createImportFixture();

    const [row] = await previewRows(`Username,Roles\n${admin.username},Worker`);

    expect(row.errors).toMatchObject([{ code: 'OWN_ADMIN_ACCESS' }]);
  });

  it("returns 404 for another organization's import", async () => {
    const { uploadFile } = await createImportFixture();
    const other = await createImportFixture();
    const { body } = await uploadFile('Username,Name\n{zoe},Zoë');

    const { status } = await other.admin.get(`/user-imports/${body.id}/rows`);

    expect(status).toBe(404);
  });
});
