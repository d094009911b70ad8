import { DomainError } from '@vilacopa/engine/errors';
import { applyViewChange, buildView, diffCompetitions } from '@vilacopa/engine/view';
import { applyMatchCommand } from '@vilacopa/engine/match';
import * as fc from 'fast-check';
import { createSeededRandom } from '../../dev/samples/seeded-random';
import { buildCommand, MatchFixture } from '../support/match-fixture';
import { generateAction } from '../support/random-actions';

/** Calls `assertTransition` for every accepted command of 100 random command sequences. */
function checkTransitions(assertTransition) {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 10, max: 50 }), (seed, commandCount) => {
      const random = createSeededRandom(seed);
      const fixture = new MatchFixture();
      for (let index = 0; index < commandCount; index += 1) {
        const before = fixture.competition;
        const action = generateAction(before, fixture.match, random);
        let clientId;
        try {
          clientId = fixture.applyAction(action);
        } catch (error) {
          if (error instanceof DomainError) continue;
          throw error;
        }
        assertTransition({
          before,
          after: fixture.competition,
          match: fixture.match,
          action,
          clientId,
        });
      }
    }),
  );
}

test('the score always equals the log', () => {
  checkTransitions(({ match }) => {
    const countEvents = (type, teamId) =>
      match.events.filter((event) => event.type === type && event.teamId === teamId).length;
    expect([match.homeGoals, match.awayGoals]).toEqual([
      countEvents('goal', match.homeTeamId) + countEvents('own_goal', match.awayTeamId),
      countEvents('goal', match.awayTeamId) + countEvents('own_goal', match.homeTeamId),
    ]);
  });
});

test("no command sequence leaves an event after its player's red card", () => {
  checkTransitions(({ match: { events } }) => {
    const violations = events.filter((event, index) =>
      events
        .slice(0, index)
        .some(
          ({ type, playerId }) =>
            type === 'red' && [event.playerId, event.playerInId].includes(playerId),
        ),
    );
    expect(violations).toEqual([]);
  });
});

test('adding an event and undoing it changes nothing', () => {
  checkTransitions(({ before, after, match, action, clientId }) => {
    if (action.kind !== 'addEvent') return;
    expect(
      applyMatchCommand(after, buildCommand(match.id, { kind: 'undoEvent', eventId: clientId }))
        .matches,
    ).toEqual(before.matches);
  });
});

test('applying the serialized patch to the previous view gives the next view', () => {
  checkTransitions(({ before, after }) => {
    const patch = JSON.parse(JSON.stringify(diffCompetitions(before, after) ?? {}));
    expect(applyViewChange(buildView(before, 1), { baseVersion: 1, version: 2, patch })).toEqual(
      buildView(after, 2),
    );
  });
});
