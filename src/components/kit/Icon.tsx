import { memo } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { ICONS, type IconName } from './icon-set';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.text,
  isFilled,
}: IconProps) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
});
