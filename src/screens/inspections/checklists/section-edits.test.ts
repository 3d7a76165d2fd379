import { flattenSections, moveItem } from './section-edits';

const [boards, rails, ladder] = ['Boards', 'Rails', 'Ladder'].map((text) => ({ id: text, text }));
const sections = [
  { id: 'section-1', title: 'Platform', items: [boards, rails] },
  { id: 'section-2', title: 'Access', items: [ladder] },
];

describe('moveItem', () => {
  it.each([
    ['swaps an item with its neighbour', rails, -1, 'Platform/Rails Platform/Boards Access/Ladder'],
    [
      'moves a last item into the next section',
      rails,
      1,
      'Platform/Boards Access/Rails Access/Ladder',
    ],
    [
      'moves a first item into the previous section',
      ladder,
      -1,
      'Platform/Boards Platform/Rails Platform/Ladder',
    ],
    [
      'leaves the first item of the checklist first',
      boards,
      -1,
      'Platform/Boards Platform/Rails Access/Ladder',
    ],
  ])('%s', (_title, item, offset, expectedOrder) => {
    const items = flattenSections(moveItem(sections, item, offset));

    expect(items.map(({ section, text }) => `${section}/${text}`).join(' ')).toBe(expectedOrder);
  });
});
