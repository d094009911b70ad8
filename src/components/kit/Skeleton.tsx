import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FadeIn } from '@/motion/FadeIn';
import { colors, radii } from '@/theme/tokens';
import { Card } from './Card';
import { Column } from './Layout';

const LINE_WIDTHS = ['35%', '80%', '60%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <FadeIn>
      <Column accessible role="progressbar" aria-label={t('common.loading')}>
        {[0, 1, 2].map((index) => (
          <Card key={index}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </Card>
        ))}
      </Column>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  line: { height: 20, borderRadius: radii.sm, backgroundColor: colors.surfaceRaised },
});
