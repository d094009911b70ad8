import { DomainError } from '../errors';
import { LIMITS, SHORT_NAME_LENGTH, type Player } from '../model';
import { removeAccents } from '../text';

const GENERIC_CLUB_WORD =
  /^(ASSOCIACAO|ATLETICA|CLUBE|ESPORTE|ESPORTIVA|FUTEBOL|SOCIEDADE|DAS|DOS)$/;

export function assertManager({ managerId }: { managerId: string | null }, userId: string): void {
  if (managerId !== userId) throw new DomainError('not_manager');
}

/** Validates the complete list of a team's active players. */
export function assertValidSquad(players: readonly Pick<Player, 'name' | 'number'>[]): void {
  if (players.length > LIMITS.squadSize.max) throw new DomainError('squad_full', LIMITS.squadSize);
  const nameByNumber = new Map<number, string>();
  for (const { name, number } of players) {
    const playerName = nameByNumber.get(number);
    if (playerName !== undefined)
      throw new DomainError('shirt_number_taken', { number, playerName });
    nameByNumber.set(number, name);
  }
}

export function assertUnlinked(player: { userId: string | null }): void {
  if (player.userId !== null) throw new DomainError('player_already_linked');
}

export function assertNotInSquad(
  squad: readonly { userId: string | null }[],
  userId: string,
): void {
  if (squad.some((player) => player.userId === userId))
    throw new DomainError('user_already_in_team');
}

export function suggestShortName(teamName: string): string {
  const words: string[] =
    removeAccents(teamName)
      .toUpperCase()
      .match(/[A-Z]+/g) ?? [];
  const distinctiveWord = words.find(
    (word) => word.length >= SHORT_NAME_LENGTH && !GENERIC_CLUB_WORD.test(word),
  );
  return (distinctiveWord ?? words.join('')).slice(0, SHORT_NAME_LENGTH);
}

export function suggestShirtNumber(players: readonly Pick<Player, 'number'>[]): number {
  const usedNumbers = new Set(players.map(({ number }) => number));
  let number = LIMITS.shirtNumber.min;
  while (usedNumbers.has(number)) number += 1;
  return number;
}
