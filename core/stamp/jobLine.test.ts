import { jobLineFor } from './jobLine';

test.each([
  ['Bright Homes', '12 Wharf Road', 'Job: Bright Homes · 12 Wharf Road'],
  ['  Café Zoë ', 'Flat 2,\r\n\n12  Wharf Road\n', 'Job: Café Zoë · Flat 2, 12 Wharf Road'],
  ['', '12 Wharf Road', 'Job: 12 Wharf Road'],
  ['Bright\u202e Homes\u0007', ' ', 'Job: Bright Homes'],
  [' ', '\n', null],
])('%j at %j gives %j', (name, address, line) => {
  expect(jobLineFor(name, address)).toBe(line);
});

test('a long name leaves the address its share, and no character is cut in half', () => {
  expect(jobLineFor('Bright Homes '.repeat(9), 'Wharf Road '.repeat(27))).toMatch(
    /^Job: Bright Homes .{5,15}… · (Wharf Road ){2}.{0,12}…$/,
  );
  expect(jobLineFor('🧹'.repeat(60), '')).toMatch(/^Job: (🧹){20,23}…$/u);
});
