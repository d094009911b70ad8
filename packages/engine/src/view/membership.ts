import type { Championship, Entry, Player } from '../model';
import { summarizeEntries } from '../registration';

interface Membership<EntryItem, PlayerItem> {
  userId: string;
  followedIds: readonly string[];
  managedTeamIds: readonly string[];
  /** At least the unapproved entries of the user's championships and every entry of the user's teams. */
  entries: readonly EntryItem[];
  linkedPlayers: readonly PlayerItem[];
}

/** Sorts championships into a user's lists. Only a team's manager receives its entry. */
export function groupByMembership<
  Item extends Championship,
  EntryItem extends Entry,
  PlayerItem extends Player,
>(
  championships: readonly Item[],
  {
    userId,
    followedIds,
    managedTeamIds,
    entries,
    linkedPlayers,
  }: Membership<EntryItem, PlayerItem>,
) {
  const listEntries = (championship: Item) =>
    entries.filter(({ championshipId }) => championshipId === championship.id);

  const organised = championships
    .filter(({ ownerId }) => ownerId === userId)
    .map((championship) => {
      const { unconfirmedPaymentCount, approvableEntryCount } = summarizeEntries(
        listEntries(championship),
        championship,
      );
      return { ...championship, unconfirmedPaymentCount, approvableEntryCount };
    });

  const joined = championships
    .map((championship) => ({
      ...championship,
      entries: listEntries(championship).filter(({ teamId }) => managedTeamIds.includes(teamId)),
      players: linkedPlayers.filter((player) =>
        listEntries(championship).some(
          ({ teamId, approval }) => teamId === player.teamId && approval === 'approved',
        ),
      ),
    }))
    .filter((championship) => championship.entries.length > 0 || championship.players.length > 0);

  return {
    organised,
    joined,
    followed: championships.filter(({ id }) => followedIds.includes(id)),
  };
}
