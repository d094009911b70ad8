import { StyleSheet } from 'react-native';
import { radii, tones, type Tone } from '@/theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICON_BY_TONE = {
  neutral: 'info',
  info: 'info',
  live: 'info',
  success: 'check',
  warning: 'warning',
  danger: 'warning',
} as const;

export function Notice({ message, tone = 'info' }: { message: string; tone?: Tone }) {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={ICON_BY_TONE[tone]} color={tones[tone].foreground} />
      <Text grow>{message}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: radii.md } });
