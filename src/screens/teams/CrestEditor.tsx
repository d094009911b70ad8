import { useMutation } from '@tanstack/react-query';
import type { TeamSummary } from '@vilacopa/engine/model';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Column, IconButton, Notice, Row, SectionTitle } from '@/components/kit';
import { getErrorMessage } from '@/i18n/errors';
import { useDeleteCrest, useUploadCrest } from '@/queries/teams';
import { useRuntime } from '@/runtime/context';
import type { ImageSource } from '@/services/types';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image' } as const;

export function CrestEditor({ team }: { team: TeamSummary }) {
  const { t } = useTranslation();
  const { imagePicker } = useRuntime().services;
  const upload = useUploadCrest(team.id);
  const deleteCrest = useDeleteCrest(team.id);
  const picker = useMutation({
    mutationFn: (source: ImageSource) => imagePicker.pickImage(source),
    onSuccess(result) {
      if (result.status === 'picked') upload.mutate(result.file);
    },
  });

  return (
    <Column>
      <SectionTitle>{t('crest.title')}</SectionTitle>
      <Row>
        {(['camera', 'gallery'] as const).map((source) => (
          <Button
            key={source}
            grow
            variant="secondary"
            icon={SOURCE_ICONS[source]}
            label={t(`crest.${source}`)}
            isLoading={upload.isPending && picker.variables === source}
            onPress={() => picker.mutate(source)}
          />
        ))}
        {team.crestUrl !== null && (
          <IconButton
            icon="delete"
            label={t('crest.remove')}
            disabled={deleteCrest.isPending}
            onPress={deleteCrest.mutate}
          />
        )}
      </Row>
      {picker.isError && <Notice tone="danger" message={t('crest.unreadable')} />}
      {picker.isSuccess && picker.data.status === 'denied' && (
        <>
          <Notice tone="warning" message={t(`crest.${picker.variables}Denied`)} />
          <Button variant="secondary" label={t('crest.openSettings')} onPress={openSettings} />
        </>
      )}
      {upload.isError && (
        <Column role="alert" gap="xs">
          <Button
            variant="danger"
            icon="retry"
            label={t('crest.uploadFailed')}
            onPress={() => upload.mutate(upload.variables)}
          />
          <Caption>{getErrorMessage(upload.error)}</Caption>
        </Column>
      )}
    </Column>
  );
}
