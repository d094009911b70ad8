import { POSITIONS, type Position } from '../model';
import { foldText } from '../text';

const POSITION_PATTERNS: Record<Position, RegExp> = {
  GK: /^(gk|gol|gl|goleir[oa]|arqueir[oa]|goalkeeper|keeper)$/,
  DF: /^(df|def|zag|ld|le|lat|zaga|zagueir[oa]|latera(l|i)|defesa|defensor[ae]?|beque|fixo|defender)$/,
  MF: /^(mf|mei|mc|vol|meia|meio|meio camp(o|ista)|meia atacante|volante|armador|ala|midfield(er)?)$/,
  FW: /^(fw|ata|ca|pd|pe|atacante|ataque|centro ?avante|ponta|pivo|forward|striker|winger)$/,
};

/** Recognizes Portuguese and English position names, their abbreviations and their plurals. */
export function parsePosition(text: string): Position | null {
  const name = foldText(text)
    .replace(/[^a-z]+/g, ' ')
    .replace(/\b(direit[oa]|esquerd[oa]|dir|esq|reserva|titular)\b/g, '')
    .trim()
    .replace(/s$/, '');
  return POSITIONS.find((position) => POSITION_PATTERNS[position].test(name)) ?? null;
}
