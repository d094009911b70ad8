import { compareNames, foldText } from '@vilacopa/engine/text';

test('names compare without accents: Águia sorts before Bangu', () => {
  expect(['Bangu', 'Águia'].sort(compareNames)).toEqual(['Águia', 'Bangu']);
});

test('names that differ only in case and accents compare as equal', () => {
  expect(compareNames('UNIÃO', 'uniao')).toBe(0);
});

test('foldText removes accents, case and repeated whitespace', () => {
  expect(foldText('  Taça\u00a0 São João ')).toBe('taca sao joao');
});
