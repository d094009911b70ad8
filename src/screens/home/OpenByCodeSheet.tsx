import { extractChampionshipCode } from '@vilacopa/engine/lifecycle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { useRootNavigation } from '@/navigation/types';

export const OpenByCodeSheet = withPortal(function OpenByCodeSheet({
  onClose,
}: {
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const code = extractChampionshipCode(text);

  function openChampionship(): void {
    setHasSubmitted(true);
    if (!code) return;
    onClose();
    navigation.navigate('Championship', { code });
  }

  return (
    <Sheet title={t('home.openByCode')} onClose={onClose}>
      <TextField
        label={t('home.codeOrLink')}
        hint={t('home.codeHint')}
        error={hasSubmitted && !code ? t('home.codeInvalid') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={openChampionship}
      />
      <Button label={t('home.open')} onPress={openChampionship} />
    </Sheet>
  );
});
