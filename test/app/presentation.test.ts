import Color from 'color';
import * as fc from 'fast-check';
import { en } from '@/i18n/en';
import { ptBR } from '@/i18n/pt-BR';
import { getTeamPalette } from '@/theme/team-palette';
import { colors, tones } from '@/theme/tokens';

const getContrast = (left, right) => Color(left).contrast(Color(right));

function listPlaceholders(texts) {
  if (typeof texts === 'string') return (texts.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(ptBR)).toEqual(listPlaceholders(en));
});

test.each(['text', 'textMuted', 'link', 'liveText', 'success', 'warning', 'dangerText'])(
  '%s has a contrast of 4.5 on the lightest surface',
  (name) => {
    expect(getContrast(colors[name], colors.surfaceRaised)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(Object.entries(tones))(
  'the %s tone has a contrast of 4.5',
  (_, { background, foreground }) => {
    expect(getContrast(background, foreground)).toBeGreaterThanOrEqual(4.5);
  },
);

test('text on any team colour has a contrast of 4.5', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgb) => {
      const { fill, textOnFill } = getTeamPalette(Color(rgb).hex());
      expect(getContrast(fill, textOnFill)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 2000, examples: [[0], [0xffffff]] },
  );
});
