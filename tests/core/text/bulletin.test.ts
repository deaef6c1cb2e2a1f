import { reflowBulletin } from '@/core/text/bulletin';

const DISCUSSION = `ACUS11 KWNS 181749
SWOMCD
SPC MCD 181749

Mesoscale Discussion 2237
NWS Storm Prediction Center Norman OK
1149 PM CST Mon Nov 18 2024

Areas affected...Lower Mississippi Valley
Valid 190549Z - 190715Z

SUMMARY...Damaging winds and a couple of tornadoes are possible with
storms that move across the valley.
DISCUSSION...The front advances slowly.

ATTN...WFO...JAN...LIX...

LAT...LON   30199264 32449081 32119008
            30199264`;

test('a discussion keeps its labelled prose and loses its codes', () => {
  expect(reflowBulletin(DISCUSSION).map(({ label, body }) => `${label}: ${body}`)).toEqual([
    'SUMMARY: Damaging winds and a couple of tornadoes are possible with storms that move across the valley.',
    'DISCUSSION: The front advances slowly.',
  ]);
});

test.each(['...Southern Plains...', '.Southern Plains...'])('%s above a paragraph is a heading', (line) => {
  expect(reflowBulletin(`${line}\nStorms will form.`)).toEqual([
    { label: '', body: 'Southern Plains', isHeading: true },
    { label: '', body: 'Storms will form.', isHeading: false },
  ]);
});

test('a headline on two lines is one heading', () => {
  const text = '...THERE IS A SLIGHT RISK OF SEVERE THUNDERSTORMS ACROSS THE\nSOUTHERN PLAINS...';
  expect(reflowBulletin(text)).toEqual([
    {
      label: '',
      body: 'THERE IS A SLIGHT RISK OF SEVERE THUNDERSTORMS ACROSS THE SOUTHERN PLAINS',
      isHeading: true,
    },
  ]);
});

test('a statement without a header loses nothing', () => {
  const text = 'At 315 PM CDT Mon May 20 2013 a storm was near Moore.';
  expect(reflowBulletin(text)[0]?.body).toBe(text);
});
