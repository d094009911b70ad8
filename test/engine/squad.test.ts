import { parseSquad, suggestShortName } from '@vilacopa/engine/squad';

const JOAO = { number: 10, name: 'João', position: 'MF' };
const describeLines = (text, usedNumbers) =>
  parseSquad(text, usedNumbers).map((line) => line.player ?? line.issue ?? line.type);

test.each([
  '10 - João (meia)',
  'João;10;MF',
  '10\tJoão\tMeio-campo',
  '"João","10","mei"',
  '10. João – MEIA',
  '⚽ *10* João | volante',
  'João nº 10 meia',
  '#10 João meia',
  'Camisa 10: João, meia',
  '[08/01/2027, 10:32] Jair: 10 João (meia)',
  '\ufeff10.0;Joa\u0303o;MF;;',
  '1️⃣0️⃣ João (meia)',
  'MF 10 João',
])('parses %j', (line) => {
  expect(parseSquad(line)).toMatchObject([{ player: JOAO, isPositionAssumed: false }]);
});

test.each([
  ['2 Zé Luiz lateral direito', { number: 2, name: 'Zé Luiz', position: 'DF' }],
  [
    "9 - Jean-Pierre D'Ávila Jr. (atacante)",
    { number: 9, name: "Jean-Pierre D'Ávila Jr.", position: 'FW' },
  ],
  ['7 Ana Lê', { number: 7, name: 'Ana Lê', position: 'MF' }],
])('keeps the whole name in %j', (line, expectedPlayer) => {
  expect(describeLines(line)).toEqual([expectedPlayer]);
});

test.each(['Elenco 2027', 'União da Vila', 'Time sub-17', 'Domingo 10/01'])(
  'skips the title %j and blank lines',
  (title) => {
    expect(describeLines(`${title}\r\n\r\n;;\r\n10 João\r\n`)).toEqual(['heading', JOAO]);
  },
);

test('a position heading applies to the lines below it', () => {
  expect(describeLines('Goleiros:\n1 Paredão\nAtacantes\n9 Careca')).toMatchObject([
    'heading',
    { position: 'GK' },
    'heading',
    { position: 'FW' },
  ]);
});

test('a header row selects the columns', () => {
  expect(describeLines('#;Nome;Idade;Camisa;Posição\n1;João;27;10;Meia')).toEqual([
    'heading',
    JOAO,
  ]);
});

test.each([
  ['Careca', 'missingNumber'],
  ['9 Careca 27', 'multipleNumbers'],
  ['100 Careca', 'numberOutOfRange'],
  ['9 (atacante)', 'missingName'],
  ['9 Careca (coringa)', 'unrecognizedField'],
  [`9 ${'a'.repeat(61)}`, 'nameTooLong'],
])('marks %j as %s', (line, expectedIssue) => {
  expect(describeLines(`10 João\n${line}`)).toEqual([JOAO, expectedIssue]);
});

test('a captain mark and a coach line do not block the list', () => {
  expect(describeLines('10 João (capitão)\nTécnico: Seu Jair')).toEqual([JOAO, 'heading']);
});

test('a name column keeps its digits', () => {
  expect(describeLines('Camisa;Nome\n7;CR7')).toMatchObject(['heading', { name: 'CR7' }]);
});

test('marks both lines that share a number', () => {
  expect(describeLines('10 João\n10 Careca')).toEqual(['duplicateNumber', 'duplicateNumber']);
});

test('marks a number that the squad already uses', () => {
  expect(describeLines('10 João', [10])).toEqual(['duplicateNumber']);
});

test('a list without any number is reported line by line instead of being skipped as titles', () => {
  expect(describeLines('João\nCareca')).toEqual(['missingNumber', 'missingNumber']);
});

test('the suggested short name skips generic club words', () => {
  expect(suggestShortName('Esporte Clube Águia')).toBe('AGU');
});
