import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { BrandMark } from '@/components/BrandMark';
import { BareInput, Button, Icon, IconButton, Row } from '@/components/kit';
import { Screen } from '@/components/layout/Screen';
import { deferComponent } from '@/navigation/deferred';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentUser } from '@/runtime/context';
import { colors, radii, sizes } from '@/theme/tokens';
import { MyChampionships } from './MyChampionships';
import { SearchResults } from './SearchResults';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

const OpenByCodeSheet = deferComponent('OpenByCodeSheet');

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const [debouncedSearchText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  return (
    <Screen
      title="Vilacopa"
      leading={
        <View style={styles.mark}>
          <BrandMark size={36} />
        </View>
      }
      actions={
        <>
          {user && (
            <IconButton
              icon="shield"
              label={t('teams.mine')}
              onPress={() => navigation.navigate('MyTeams')}
            />
          )}
          <IconButton
            icon="account"
            label={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
      footer={
        <Row>
          <Button
            grow
            variant="secondary"
            label={t('home.openByCode')}
            onPress={() => setIsCodeSheetOpen(true)}
          />
          <Button
            grow
            icon="add"
            label={t('home.create')}
            onPress={() => navigation.navigate('CreateChampionship')}
          />
        </Row>
      }
    >
      <Row gap="none">
        <BareInput
          aria-label={t('home.search')}
          placeholder={t('home.search')}
          inputMode="search"
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchInput}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" color={colors.textMuted} />
        </View>
        {searchText !== '' && (
          <IconButton
            icon="close"
            label={t('home.clearSearch')}
            onPress={() => setSearchText('')}
          />
        )}
      </Row>
      {searchText && debouncedSearchText ? (
        <SearchResults searchText={debouncedSearchText} />
      ) : (
        <MyChampionships />
      )}
      {isCodeSheetOpen && <OpenByCodeSheet onClose={() => setIsCodeSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { marginHorizontal: 12 },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingLeft: 42,
    paddingRight: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  searchIcon: { position: 'absolute', left: 12, pointerEvents: 'none' },
});
