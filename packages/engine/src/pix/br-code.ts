import { TXID_LENGTH } from '../model';
import type { RandomSource } from '../random';
import { removeAccents } from '../text';

const MAX_RECIPIENT_LENGTH = 25;
const MAX_CITY_LENGTH = 15;
const CRC_POLYNOMIAL = 0x1021;
const CRC_FIELD_HEADER = '6304';

export interface PixCharge {
  key: string;
  /** Omitted for a code whose payer enters the amount. */
  amountCents?: number;
  recipient: string;
  city: string;
  txid: string;
}

function encodeField(id: string, value: string): string {
  return id + String(value.length).padStart(2, '0') + value;
}

function sanitizeField(text: string, maxLength: number): string {
  const words =
    removeAccents(text)
      .replace(/['’]/g, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  return words.join(' ').slice(0, maxLength).trim();
}

function computeCrc16(payload: string): string {
  let crc = 0xffff;
  for (const character of payload) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** Builds the static BR Code that banking apps accept as "PIX copia e cola" or as a QR code. */
export function buildBrCode({ key, amountCents, recipient, city, txid }: PixCharge): string {
  const payload = [
    encodeField('00', '01'),
    encodeField('26', encodeField('00', 'br.gov.bcb.pix') + encodeField('01', key)),
    encodeField('52', '0000'),
    encodeField('53', '986'),
    amountCents ? encodeField('54', (amountCents / 100).toFixed(2)) : '',
    encodeField('58', 'BR'),
    encodeField('59', sanitizeField(recipient, MAX_RECIPIENT_LENGTH) || 'Organizador'),
    encodeField('60', sanitizeField(city, MAX_CITY_LENGTH) || 'Brasil'),
    encodeField('62', encodeField('05', txid)),
    CRC_FIELD_HEADER,
  ].join('');
  return payload + computeCrc16(payload);
}

export function generateTxid(random: Pick<RandomSource, 'randomUUID'>): string {
  return random.randomUUID().replaceAll('-', '').slice(0, TXID_LENGTH).toUpperCase();
}
