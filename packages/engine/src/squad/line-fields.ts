import type { Position } from '../model';
import { foldText, normalizeText } from '../text';
import { parsePosition } from './position-names';

export interface LineFields {
  numbers: number[];
  /** Text fields that are not a position. A clear line has exactly one. */
  names: string[];
  position: Position | null;
}

/** The column indexes that a spreadsheet's header row declares. */
export interface ColumnLayout {
  delimiter: string;
  numberIndex: number;
  nameIndex: number;
  positionIndex: number;
}

const COLUMN_DELIMITERS = ['\t', ';', '|', ','];
const FIELD_SEPARATOR = /[\t;|,:=/()[\]–—]|\s-|-\s/;
// Spreadsheets export whole numbers as `10.0` too.
const NUMBER = /\d+(?:\.0+\b)?/g;
const NUMBER_LABEL = /\b(n\.?[º°]|no\.|camisa)\s*(?=\d)/gi;

/** Removes emoji, markup and leading or trailing punctuation. */
function sanitizeName(text: string): string {
  return normalizeText(text.replace(/[^\p{L}\d\u0300-\u036f\s.'’-]|[ºª]/gu, ' ')).replace(
    /^[\s.'’-]+|[\s-]+$/g,
    '',
  );
}

function extractNumbers(text: string): number[] {
  return (text.match(NUMBER) ?? []).map(Number);
}

/** Splits on `delimiter`, except inside double quotes. */
function splitCells(line: string, delimiter: string): string[] {
  return line.split(new RegExp(`[${delimiter}](?=(?:[^"]*"[^"]*")*[^"]*$)`));
}

export function parseHeader(line: string): ColumnLayout | null {
  const delimiter = COLUMN_DELIMITERS.find((candidate) => line.includes(candidate));
  if (!delimiter) return null;
  const labels = splitCells(line, delimiter).map((cell) => foldText(cell.replace(/["*]/g, '')));
  const findColumn = (pattern: RegExp) => labels.findIndex((label) => pattern.test(label));
  const shirtIndex = findColumn(/camisa|shirt/);
  const numberIndex =
    shirtIndex >= 0 ? shirtIndex : findColumn(/^(#|n\.?[º°o]?\.?|num\.?|numero|number)$/);
  const nameIndex = findColumn(/^(nome|jogador|atleta|apelido|name|player)/);
  if (numberIndex < 0 || nameIndex < 0) return null;
  return { delimiter, numberIndex, nameIndex, positionIndex: findColumn(/^(pos|funcao)/) };
}

export function parseColumns(line: string, layout: ColumnLayout): LineFields {
  const cells = splitCells(line, layout.delimiter);
  const positionText = cells[layout.positionIndex] ?? '';
  const position = parsePosition(positionText);
  return {
    numbers: extractNumbers(cells[layout.numberIndex] ?? ''),
    names: [cells[layout.nameIndex] ?? '', position ? '' : positionText]
      .map(sanitizeName)
      .filter(Boolean),
    position,
  };
}

/** Handles `João lateral direito`, where only a space precedes the position. */
function splitTrailingPosition(text: string): Pick<LineFields, 'names' | 'position'> {
  const words = text.split(' ');
  for (let index = 0; index < words.length; index += 1) {
    const suffix = words.slice(index).join(' ');
    // Short nicknames such as "Lê" and "Pê" collide with position abbreviations.
    const isNickname = suffix.length <= 3 && (index === 0 || !/^[A-Z]+$|^[a-z]+$/.test(suffix));
    const position = isNickname ? null : parsePosition(suffix);
    if (position) return { names: [words.slice(0, index).join(' ')].filter(Boolean), position };
  }
  return { names: [text], position: null };
}

export function parseFreeText(line: string): LineFields {
  const numbers = extractNumbers(line);
  const fields = line
    .replace(NUMBER_LABEL, '')
    .replace(NUMBER, ';')
    .split(FIELD_SEPARATOR)
    .map(sanitizeName)
    .filter(Boolean);
  const [firstField] = fields;
  if (firstField && fields.length === 1 && numbers.length > 0)
    return { numbers, ...splitTrailingPosition(firstField) };

  const positions = fields.map(parsePosition);
  const positionIndex = positions.map(Boolean).lastIndexOf(true);
  return {
    numbers,
    names: fields.filter((_, index) => index !== positionIndex),
    position: positions[positionIndex] ?? null,
  };
}
