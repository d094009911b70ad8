import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption, Column, IconButton, Row, Text } from '@/components/kit';
import { useRootNavigation } from '@/navigation/types';
import { colors, sizes, spacing } from '@/theme/tokens';
import { SyncBar } from './SyncBar';

const MAX_SHORT_TITLE_LENGTH = 24;

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Replaces the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap="none" style={styles.content}>
        {leading ?? (
          <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <Column gap="xxs" grow style={!actions && styles.trailingGutter}>
          <Text
            variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}
            role="heading"
            numberOfLines={3}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Caption>{subtitle}</Caption> : subtitle}
        </Column>
        {actions}
      </Row>
      <SyncBar />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  trailingGutter: { paddingRight: 12 },
  content: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    minHeight: 64,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
