import { relations } from 'drizzle-orm';
import { championships, entries, groups, matches, matchEvents, players, teams } from './schema';

export const championshipRelations = relations(championships, ({ many }) => ({
  entries: many(entries),
  groups: many(groups),
  matches: many(matches),
}));

export const entryRelations = relations(entries, ({ one }) => ({
  championship: one(championships, {
    fields: [entries.championshipId],
    references: [championships.id],
  }),
  team: one(teams, { fields: [entries.teamId], references: [teams.id] }),
}));

export const teamRelations = relations(teams, ({ many }) => ({ players: many(players) }));

export const playerRelations = relations(players, ({ one }) => ({
  team: one(teams, { fields: [players.teamId], references: [teams.id] }),
}));

export const groupRelations = relations(groups, ({ one }) => ({
  championship: one(championships, {
    fields: [groups.championshipId],
    references: [championships.id],
  }),
}));

export const matchRelations = relations(matches, ({ one, many }) => ({
  championship: one(championships, {
    fields: [matches.championshipId],
    references: [championships.id],
  }),
  events: many(matchEvents),
}));

export const matchEventRelations = relations(matchEvents, ({ one }) => ({
  match: one(matches, { fields: [matchEvents.matchId], references: [matches.id] }),
}));
