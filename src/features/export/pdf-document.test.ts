import { buildPdfHtml } from './pdf-document';

describe('buildPdfHtml', () => {
  it("keeps the user's text as text in every position", () => {
    const text = '<img src=x onerror=alert(1)>';
    const section = {
      heading: text,
      text,
      facts: [[text, text]],
      table: { headings: [text], rows: [[text]] },
    };

    const html = buildPdfHtml(
      { title: text, subtitle: text, sections: [section] },
      text,
      new Map(),
    );

    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img src=x/g)).toHaveLength(9);
  });

  it('embeds every photo as data', () => {
    const photoDataUris = new Map([
      ['a', 'data:image/jpeg;base64,AAAA'],
      ['b', 'data:image/jpeg;base64,BBBB'],
    ]);

    const html = buildPdfHtml(
      { title: 'INC-0001', sections: [{ photoIds: ['a', 'b'] }] },
      '',
      photoDataUris,
    );

    expect([...html.matchAll(/src="([^"]+)"/g)].map(([, uri]) => uri)).toEqual([
      ...photoDataUris.values(),
    ]);
  });
});
