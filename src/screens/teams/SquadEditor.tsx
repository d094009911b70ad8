import type { ManagedTeam } from '@vilacopa/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerRow } from '@/components/football/PlayerRow';
import { Button, Caption, Column, ListCard, Row, SectionTitle } from '@/components/kit';
import { useRootNavigation } from '@/navigation/types';
import { PlayerSheet } from './PlayerSheet';

export function SquadEditor({ team }: { team: ManagedTeam }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isAddingPlayer, setIsAddingPlayer] = useState(false);
  const [editedPlayerId, setEditedPlayerId] = useState<string | null>(null);
  const editedPlayer = team.players.find(({ id }) => id === editedPlayerId);

  return (
    <Column>
      <SectionTitle>{t('squad.title')}</SectionTitle>
      <Row>
        <Button
          grow
          variant="secondary"
          icon="add"
          label={t('squad.addPlayer')}
          onPress={() => setIsAddingPlayer(true)}
        />
        <Button
          grow
          variant="secondary"
          icon="paste"
          label={t('squad.paste')}
          onPress={() => navigation.navigate('PasteSquad', { teamId: team.id })}
        />
      </Row>
      {team.players.length === 0 ? (
        <Caption>{t('squad.emptyMessage')}</Caption>
      ) : (
        <ListCard>
          {team.players.map((player) => (
            <PlayerRow
              key={player.id}
              player={player}
              detail={player.userId && t('invite.linked')}
              onPress={() => setEditedPlayerId(player.id)}
            />
          ))}
        </ListCard>
      )}
      {isAddingPlayer && <PlayerSheet team={team} onClose={() => setIsAddingPlayer(false)} />}
      {editedPlayer && (
        <PlayerSheet team={team} player={editedPlayer} onClose={() => setEditedPlayerId(null)} />
      )}
    </Column>
  );
}
