import { CHAMPIONSHIP_DEFAULTS } from '@vilacopa/engine/model';
import { addDays } from '@vilacopa/engine/time';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { useCreateChampionship } from '@/queries/championships';
import { ChampionshipForm } from './ChampionshipForm';

const DEFAULT_DAYS_TO_DEADLINE = 21;
const DEFAULT_DAYS_TO_START = 28;

export function CreateChampionshipScreen({ navigation }: ScreenProps<'CreateChampionship'>) {
  const { t } = useTranslation();
  const createChampionship = useCreateChampionship();
  const timeZone = getCalendars()[0].timeZone ?? CHAMPIONSHIP_DEFAULTS.timeZone;
  const today = useToday(timeZone);
  return (
    <ChampionshipForm
      title={t('home.create')}
      status="draft"
      defaultValues={{
        ...CHAMPIONSHIP_DEFAULTS,
        name: '',
        city: '',
        startDate: addDays(today, DEFAULT_DAYS_TO_START),
        regDeadline: addDays(today, DEFAULT_DAYS_TO_DEADLINE),
        teamCount: 8,
        format: 'groups_knockout',
        feeCents: '',
        pixKey: '',
        pixKeyType: null,
        pixRecipient: '',
        halfMinutes: String(CHAMPIONSHIP_DEFAULTS.halfMinutes),
        timeZone,
      }}
      onSubmit={async (values) => {
        const { code } = await createChampionship.mutateAsync(values);
        navigation.replace('Championship', { code });
      }}
    />
  );
}
