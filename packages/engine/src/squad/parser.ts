import { LIMITS, type Player, type Position } from '../model';
import { foldText, normalizeText } from '../text';
import {
  parseColumns,
  parseFreeText,
  parseHeader,
  type ColumnLayout,
  type LineFields,
} from './line-fields';

export const MAX_SQUAD_TEXT_LENGTH = 20_000;

const DEFAULT_POSITION: Position = 'MF';
// Matches the `[08/01, 10:32] Sender:` and `08/01/2027 10:32 - Sender:` prefixes of copied chat messages.
const CHAT_PREFIX = /^\W?(\[\d[\d/:,.\sAPM]{7,}\]|\d\d?\/\d\d?\/\d{2,4},? \d\d?:\d\d -)[^:]*:/;
const CAPTAIN_MARK = /\((c|cap\.?|capit[aã]o?|captain)\)/i;
const TITLE_WORD =
  /\b(elenco|time|equipe|escalacao|lista|relacao|jogador[ae]s|atletas|copa|campeonato|squad|team|players|sub.?\d\d)\b/;
const SECTION_WORD =
  /^\W*(tecnic[oa]|treinador|auxiliar|massagista|comissao|coach|reservas|titulares|suplentes|banco|substitutes|total|sep=)/;

export type SquadLineIssue =
  | 'missingNumber'
  | 'multipleNumbers'
  | 'numberOutOfRange'
  | 'duplicateNumber'
  | 'missingName'
  | 'nameTooLong'
  | 'unrecognizedField';

export type ParsedPlayer = Pick<Player, 'name' | 'number' | 'position'>;

export type SquadLine = { lineNumber: number; text: string } & (
  | { type: 'player'; player: ParsedPlayer; isPositionAssumed: boolean }
  | { type: 'heading' }
  | { type: 'invalid'; issue: SquadLineIssue }
);

function findIssue({ numbers, names }: LineFields): SquadLineIssue | null {
  const [number] = numbers;
  const [name] = names;
  if (number === undefined) return 'missingNumber';
  if (numbers.length > 1) return 'multipleNumbers';
  if (number < LIMITS.shirtNumber.min || number > LIMITS.shirtNumber.max) return 'numberOutOfRange';
  if (name === undefined) return 'missingName';
  if (names.length > 1) return 'unrecognizedField';
  return name.length > LIMITS.playerNameLength.max ? 'nameTooLong' : null;
}

function isTitle(text: string, { numbers, position }: LineFields): boolean {
  const hasShirtNumber = numbers.length === 1 && numbers.every((number) => number < 1000);
  return (
    position === null &&
    (TITLE_WORD.test(foldText(text)) || (!hasShirtNumber && !/^\W*\d{1,2}\b[^/]/.test(text)))
  );
}

function markDuplicateNumbers(lines: SquadLine[], usedNumbers: readonly number[]): SquadLine[] {
  const allNumbers = [
    ...usedNumbers,
    ...lines.flatMap((line) => (line.type === 'player' ? [line.player.number] : [])),
  ];
  return lines.map((line) => {
    const isDuplicate =
      line.type === 'player' &&
      allNumbers.indexOf(line.player.number) !== allNumbers.lastIndexOf(line.player.number);
    return isDuplicate
      ? { lineNumber: line.lineNumber, text: line.text, type: 'invalid', issue: 'duplicateNumber' }
      : line;
  });
}

/** Classifies every non-blank line of a pasted squad. `usedNumbers` are the team's current shirts. */
export function parseSquad(input: string, usedNumbers: readonly number[] = []): SquadLine[] {
  const lines: SquadLine[] = [];
  let layout: ColumnLayout | null = null;
  let sectionPosition: Position | null = null;
  // Without any digit, the lines are names that lack their numbers, not titles.
  let isTitleExpected = /\d/.test(input);

  for (const [index, rawLine] of input.split(/\r\n|[\r\n\u2028]/).entries()) {
    const content = rawLine
      .replace(CHAT_PREFIX, '')
      .replace(CAPTAIN_MARK, '')
      .replace(/\ufe0f|\u20e3/g, '');
    if (!/[\p{L}\d]/u.test(content)) continue;
    const source = { lineNumber: index + 1, text: normalizeText(content) };
    const header = parseHeader(content);
    const fields: LineFields =
      layout && content.includes(layout.delimiter)
        ? parseColumns(content, layout)
        : parseFreeText(content);
    const isPositionHeading = fields.numbers.length === 0 && fields.names.length === 0;

    if (
      header ||
      isPositionHeading ||
      SECTION_WORD.test(foldText(content)) ||
      (isTitleExpected && !layout && isTitle(content, fields))
    ) {
      layout = header ?? layout;
      sectionPosition = fields.position;
      lines.push({ ...source, type: 'heading' });
      continue;
    }

    isTitleExpected = false;
    const issue = findIssue(fields);
    const position = fields.position ?? sectionPosition;
    const player = {
      name: fields.names.join(' '),
      number: Number(fields.numbers[0]),
      position: position ?? DEFAULT_POSITION,
    };
    lines.push(
      issue
        ? { ...source, type: 'invalid', issue }
        : { ...source, type: 'player', player, isPositionAssumed: !position },
    );
  }
  return markDuplicateNumbers(lines, usedNumbers);
}
