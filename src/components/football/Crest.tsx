import type { TeamSummary } from '@vilacopa/engine/model';
import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '@/components/kit';
import { colors } from '@/theme/tokens';

const SHIELD_PATH = 'M14 1L24 4.5V13C24 19.5 19.5 24.5 14 27C8.5 24.5 4 19.5 4 13V4.5Z';
const NAME_BAND_PATH = 'M4 9.5H24V13L23.4 17H4.6L4 13Z';
const PATTERN_PATHS = [
  'M8 3.1L12 1.7V26L8 22.8ZM16 1.7L20 3.1V22.8L16 26Z',
  'M14 1L24 4.5V13C24 19.5 19.5 24.5 14 27Z',
  'M4 4.5L8.5 2.9L23 18L20 22.8L4 7Z',
];
const MIN_LABELLED_SIZE = 48;

type CrestTeam = Pick<TeamSummary, 'shortName' | 'colour' | 'crestUrl'>;

function DrawnShield({ team, size }: { team: CrestTeam; size: number }) {
  const patternIndex =
    [...team.shortName].reduce((sum, letter) => sum + letter.charCodeAt(0), 1) %
    PATTERN_PATHS.length;
  const hasLabel = size >= MIN_LABELLED_SIZE;
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 28 28">
        <Path d={SHIELD_PATH} fill={team.colour} />
        <Path d={PATTERN_PATHS[patternIndex]} fill={colors.text} fillOpacity={0.28} />
        {hasLabel && <Path d={NAME_BAND_PATH} fill={colors.background} />}
        <Path
          d={SHIELD_PATH}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.85}
          strokeWidth={0.9}
        />
      </Svg>
      {hasLabel && (
        <View style={[StyleSheet.absoluteFill, styles.label, { bottom: size * 0.05 }]}>
          <Text
            variant="number"
            allowFontScaling={false}
            style={{ fontSize: size / 4, lineHeight: size / 2.5 }}
          >
            {team.shortName}
          </Text>
        </View>
      )}
    </>
  );
}

/** The uploaded crest, a shield in the team's colour, or an outline for an undecided team. */
export const Crest = memo(function Crest({
  team,
  size = 26,
}: {
  team: CrestTeam | undefined;
  size?: number;
}) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const imageUrl = team?.crestUrl === failedUrl ? null : team?.crestUrl;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {imageUrl ? (
        <Image
          source={imageUrl}
          accessibilityLabel=""
          contentFit="contain"
          onError={() => setFailedUrl(imageUrl)}
          style={styles.image}
        />
      ) : null}
      {team && !imageUrl && <DrawnShield team={team} size={size} />}
      {!team && (
        <Svg width={size} height={size} viewBox="0 0 28 28">
          <Path d={SHIELD_PATH} fill="none" stroke={colors.borderStrong} strokeDasharray="2 2" />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1 },
});
