import { reflowText } from '@/core/alerts/text';

const getBodies = (text: string) => reflowText(text).map(({ body }) => body);

test('joins the lines that the teletype width broke', () => {
  const text =
    'At 103 PM CST, a confirmed large and destructive tornado was located\nnear Marbury.\n\nTake cover.';

  expect(getBodies(text)).toEqual([
    'At 103 PM CST, a confirmed large and destructive tornado was located near Marbury.',
    'Take cover.',
  ]);
});

test.each([
  ['a heading', 'Locations impacted include...\nMarbury.'],
  ['a short line', 'Treynor around 515 PM CDT.\nNeola around 520 PM CDT.'],
  ['a list item', '- Scattered power and communications outages are likely for days.\n- Fallen trees.'],
])('keeps the line break after %s', (_, text) => {
  expect(getBodies(text)).toEqual([text]);
});

test('separates the columns of a county table with commas', () => {
  expect(getBodies('CALHOUN      CHEROKEE\nCOOSA        SAINT CLAIR')).toEqual([
    'CALHOUN, CHEROKEE\nCOOSA, SAINT CLAIR',
  ]);
});

test('separates a leading tag from its paragraph', () => {
  expect(reflowText('HAZARD...Deadly tornado.')).toEqual([{ label: 'HAZARD', body: 'Deadly tornado.' }]);
});

test('omits the separators of a bulletin', () => {
  expect(getBodies('First.\n\n&&\n\nSecond.\n\n$$\n')).toEqual(['First.', 'Second.']);
});
