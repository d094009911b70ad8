import { LANGUAGES, type Language } from '@vilacopa/contract/errors';
import { updateAccountSchema, type PlayerWithTeam, type User } from '@vilacopa/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import {
  Button,
  ChoiceField,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  requestConfirmation,
  SectionTitle,
} from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { Screen } from '@/components/layout/Screen';
import { FormTextField } from '@/forms/FormFields';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { applyLanguage, getLanguage } from '@/i18n';
import { useRootNavigation } from '@/navigation/types';
import { useEndSession, useUpdateAccount } from '@/queries/account';
import { useMyPlayers } from '@/queries/players';
import { useCurrentUser, usePendingItems, useRuntime } from '@/runtime/context';
import { useConfirmedUnlink } from '@/screens/teams/useConfirmedUnlink';

const LANGUAGE_NAMES: Record<Language, string> = { 'pt-BR': 'Português', en: 'English' };

const NameSheet = withPortal(function NameSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const { control, submitForm, isDirty, isSubmitting } = useSchemaForm(
    updateAccountSchema,
    { displayName: user.displayName },
    (values) => updateAccount.mutateAsync(values).then(onClose),
  );
  return (
    <Sheet title={t('account.changeName')} isDirty={isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.name')}
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
});

function LinkedPlayerRow({ player }: { player: PlayerWithTeam }) {
  const { t } = useTranslation();
  const confirmUnlink = useConfirmedUnlink(player);
  return (
    <ListRow
      leading={<Crest team={player.team} />}
      title={player.name}
      subtitle={t('stats.shirtAndTeam', { number: player.number, team: player.team.name })}
      trailing={<IconButton icon="unlink" label={t('invite.unlink')} onPress={confirmUnlink} />}
    />
  );
}

function Profile({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: players = [] } = useMyPlayers();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="account"
          title={user.displayName || t('account.name')}
          subtitle={user.email}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          icon="shield"
          title={t('teams.mine')}
          onPress={() => navigation.navigate('MyTeams')}
        />
      </ListCard>
      {players.length > 0 && (
        <>
          <SectionTitle>{t('account.playsFor')}</SectionTitle>
          <ListCard>
            {players.map((player) => (
              <LinkedPlayerRow key={player.id} player={player} />
            ))}
          </ListCard>
        </>
      )}
      {isEditingName && <NameSheet user={user} onClose={() => setIsEditingName(false)} />}
    </>
  );
}

function SessionActions() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pendingCount = usePendingItems().length;
  const endSession = useEndSession(() => navigation.popToTop());

  async function confirmSignOut(): Promise<void> {
    const request = {
      title: t('account.unsentTitle', { count: pendingCount }),
      message: t('account.unsentMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    };
    if (pendingCount === 0 || (await requestConfirmation(request))) endSession.mutate('signOut');
  }

  async function confirmDeletion(): Promise<void> {
    const request = {
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) endSession.mutate('deleteAccount');
  }

  return (
    <ListCard>
      <ListRow icon="signOut" title={t('account.signOut')} onPress={confirmSignOut} />
      <ListRow icon="delete" title={t('account.delete')} isDestructive onPress={confirmDeletion} />
    </ListCard>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const selectLanguage = (language: Language) => {
    preferences.setState({ language });
    void applyLanguage(language);
  };
  return (
    <Screen
      title={t('account.title')}
      footer={
        !user && <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      }
    >
      {user && <Profile user={user} />}
      <ChoiceField
        label={t('account.language')}
        options={LANGUAGES}
        value={getLanguage()}
        getLabel={(language) => LANGUAGE_NAMES[language]}
        onChange={selectLanguage}
      />
      {user ? (
        <SessionActions />
      ) : (
        <EmptyState
          icon="account"
          title={t('account.visitorTitle')}
          message={t('account.visitorMessage')}
        />
      )}
    </Screen>
  );
}
