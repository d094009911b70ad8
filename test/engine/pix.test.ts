import { formatAmount, parseCents } from '@vilacopa/engine/money';
import { buildBrCode, parsePixKey } from '@vilacopa/engine/pix';
import * as fc from 'fast-check';
import { parsePix } from 'pix-utils';

const CENTRAL_BANK_CHARGE = {
  key: '123e4567-e12b-12d1-a456-426655440000',
  recipient: 'Fulano de Tal',
  city: 'BRASILIA',
  txid: '***',
};

describe('BR Code', () => {
  test("equals the Banco Central's example", () => {
    expect(buildBrCode(CENTRAL_BANK_CHARGE)).toBe(
      '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D',
    );
  });

  test('keeps the leading zeros of the CRC', () => {
    expect(buildBrCode({ ...CENTRAL_BANK_CHARGE, amountCents: 1200 })).toMatch(
      /540512\.005802BR.*63040060$/,
    );
  });

  test('removes accents and symbols before truncating the recipient and the city', () => {
    const code = buildBrCode({
      ...CENTRAL_BANK_CHARGE,
      amountCents: 130_890,
      recipient: 'Associação Atlética São João & Cia',
      city: 'São José dos Campos',
    });
    expect(parsePix(code)).toMatchObject({
      merchantName: 'Associacao Atletica Sao J',
      merchantCity: 'Sao Jose dos Ca',
      transactionAmount: 1308.9,
    });
  });

  test('random codes parse with an independent library', () => {
    const chargeArbitrary = fc.record({
      key: fc.oneof(
        fc.uuid(),
        fc.constantFrom('52998224725', '+5511987654321', 'liga@example.com'),
      ),
      amountCents: fc.integer({ min: 1, max: 1_000_000 }),
      recipient: fc.string({ unit: 'grapheme' }),
      city: fc.string(),
      txid: fc.stringMatching(/^[A-Za-z0-9]{25}$/),
    });
    fc.assert(
      fc.property(chargeArbitrary, (charge) => {
        expect(parsePix(buildBrCode(charge))).toMatchObject({
          pixKey: charge.key,
          txid: charge.txid,
          transactionAmount: charge.amountCents / 100,
          merchantName: expect.stringMatching(/^[A-Za-z0-9 ]{1,25}$/),
          merchantCity: expect.stringMatching(/^[A-Za-z0-9 ]{1,15}$/),
        });
      }),
      { numRuns: 500 },
    );
  });
});

describe('keys', () => {
  test.each([
    [' 529.982.247-25 ', 'cpf', '52998224725'],
    ['52998224725', 'cpf', '52998224725'],
    ['519.982.597-65', 'cpf', '51998259765'],
    ['11.222.333/0001-81', 'cnpj', '11222333000181'],
    ['12.abc.345/01de-35', 'cnpj', '12ABC34501DE35'],
    ['(51) 99825-9765', 'phone', '+5551998259765'],
    ['+55 11 98765-4321', 'phone', '+5511987654321'],
    ['011 98765 4321', 'phone', '+5511987654321'],
    ['55 98765-4321', 'phone', '+5555987654321'],
    ['\u202a+55 11 98765\u20114321\u202c', 'phone', '+5511987654321'],
    ['Liga@Example.COM', 'email', 'liga@example.com'],
    ['123E4567E12B12D1A456426655440000', 'random', '123e4567-e12b-12d1-a456-426655440000'],
  ])('%j is the %s key %s', (input, type, key) => {
    expect(parsePixKey(input)).toEqual({ type, key });
  });

  test.each([
    '519.982.597-66',
    '52998224726',
    '111.111.111-11',
    '11.222.333/0001-82',
    '98765-4321',
    'liga@',
    'joão@example.com',
  ])('%j is rejected', (input) => {
    expect(() => parsePixKey(input)).toThrow('pix_key_invalid');
  });

  test('a number that is both a CPF and a phone is not guessed', () => {
    expect(() => parsePixKey('51998259765')).toThrow('pix_key_ambiguous');
  });

  test.each([
    ['cpf', '51998259765'],
    ['phone', '+5551998259765'],
  ])('the declared type %s resolves the ambiguity', (type, expectedKey) => {
    expect(parsePixKey('51998259765', type).key).toBe(expectedKey);
  });
});

describe('amounts', () => {
  test.each([
    ['350', 35_000],
    ['350,00', 35_000],
    ['R$ 1.350,00', 135_000],
    ['r$\u00a01.234,5', 123_450],
    ['1.350', 135_000],
    ['350.50', 35_050],
    ['1,350.00', 135_000],
    ['1 350 reais', 135_000],
    ['19,99', 1999],
    ['0', 0],
  ])('%j is %i cents', (input, expectedCents) => {
    expect(parseCents(input)).toBe(expectedCents);
  });

  test.each(['', '-5', 'abc', '1.2.3', '0.350', '1e3'])('%j is rejected', (input) => {
    expect(() => parseCents(input)).toThrow('amount_invalid');
  });

  test('1,350 is reported as ambiguous', () => {
    expect(() => parseCents('1,350')).toThrow('amount_ambiguous');
  });

  test('parsing inverts formatting', () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), (cents) => {
        expect(parseCents(formatAmount(cents))).toBe(cents);
      }),
    );
  });
});
