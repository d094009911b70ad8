import type { Player } from '@vilacopa/engine/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, Text } from '@/components/kit';
import { joinDetails } from '@/i18n/football';

interface PlayerRowProps {
  player: Pick<Player, 'name' | 'number' | 'position'>;
  detail?: string | false | null;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PlayerRow({ player, detail, ...props }: PlayerRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <Text variant="numberLarge" color="link" align="center" style={styles.number}>
          {player.number}
        </Text>
      }
      title={player.name}
      subtitle={joinDetails(t(`position.${player.position}`), detail)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ number: { minWidth: 28 } });
