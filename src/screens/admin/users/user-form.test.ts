import { getUserFormValues, suggestUsername, UserFormSchema } from './user-form';

function listInvalidFields(fields) {
  const values = getUserFormValues({
    displayName: 'Li Wei',
    username: 'li.wei',
    siteIds: ['site-1'],
    ...fields,
  });
  return UserFormSchema.safeParse(values).error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe('UserFormSchema', () => {
  it('requires a site for a worker', () => {
    expect(listInvalidFields({ siteIds: [] })).toEqual(['siteIds']);
  });

  it('accepts an administrator without a site', () => {
    expect(listInvalidFields({ siteIds: [], roles: ['admin'] })).toEqual([]);
  });

  it('rejects a username with a space', () => {
    expect(listInvalidFields({ username: 'li wei' })).toEqual(['username']);
  });
});

describe('suggestUsername', () => {
  it('joins the words of a name with dots, without accents or punctuation', () => {
    expect(suggestUsername(' Lucía  O’Neil (night) ')).toBe('lucia.oneil.night');
  });
});
