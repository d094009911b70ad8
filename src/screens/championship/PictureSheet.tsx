import { useMutation } from '@tanstack/react-query';
import { buildChampionshipPath } from '@vilacopa/contract/links';
import type { Championship } from '@vilacopa/engine/model';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Button, Caption, Column, Row, showErrorToast, Text } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { joinDetails } from '@/i18n/football';
import { useRuntime } from '@/runtime/context';
import { sharePicture } from '@/services/share-picture';
import { colors, spacing } from '@/theme/tokens';

interface PictureSheetProps {
  championship: Championship;
  /** Distinguishes the downloaded file's name. */
  subject: string;
  caption: string;
  onClose: () => void;
  children: ReactNode;
}

export const PictureSheet = withPortal(function PictureSheet({
  championship,
  subject,
  caption,
  onClose,
  children,
}: PictureSheetProps) {
  const { t } = useTranslation();
  const { publicUrl } = useRuntime().services.backend;
  const pictureRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (view: View) => sharePicture(view, `${championship.name} - ${subject}`),
    onError: showErrorToast,
  });

  return (
    <Sheet title={t('share.picture')} onClose={onClose}>
      <View style={styles.fullWidth}>
        {/* Android flattens a layout-only view, which could then not be captured. */}
        <View ref={pictureRef} collapsable={false} style={styles.picture}>
          <Row>
            <Column gap="none" grow>
              <Text variant="title">{championship.name}</Text>
              <Caption>{caption}</Caption>
            </Column>
            <BrandMark size={36} />
          </Row>
          {children}
          <Caption align="center">
            {joinDetails(
              'Vilacopa',
              new URL(publicUrl).host + buildChampionshipPath(championship.code),
            )}
          </Caption>
        </View>
      </View>
      <Button
        icon="share"
        label={t(Platform.OS === 'web' ? 'share.download' : 'share.send')}
        isLoading={isPending}
        onPress={() => pictureRef.current && mutate(pictureRef.current)}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.md },
  picture: {
    padding: spacing.md,
    gap: spacing.md,
    backgroundColor: colors.background,
    borderTopWidth: 4,
    borderColor: colors.action,
  },
});
