import { DomainError } from '../errors';
import { CHAMPIONSHIP_DEFAULTS, type ChampionshipSettings, type PixKeyType } from '../model';
import { parsePixKey } from '../pix';
import type { RandomSource } from '../random';
import { generateChampionshipCode } from './code';
import { deriveStatus, hasKnockout, isDrawn } from './status';

type EditableSettings = Omit<
  ChampionshipSettings,
  'id' | 'code' | 'ownerId' | 'status' | 'createdAt'
>;
type SettingsChanges = Partial<EditableSettings> & { pixKeyType?: PixKeyType | null };
type RequiredSetting =
  'name' | 'city' | 'startDate' | 'teamCount' | 'format' | 'feeCents' | 'regDeadline';

const SETTINGS_LOCKED_BY_DRAW = ['teamCount', 'format', 'regDeadline', 'feeCents'] as const;

function normalizePixKey(
  settings: ChampionshipSettings,
  pixKeyType: SettingsChanges['pixKeyType'],
): string | null {
  return settings.pixKey === null ? null : parsePixKey(settings.pixKey, pixKeyType).key;
}

function assertPayable({ feeCents, pixKey }: ChampionshipSettings): void {
  if (feeCents > 0 && pixKey === null) throw new DomainError('pix_key_required');
}

export function createChampionship(
  { pixKeyType, ...input }: SettingsChanges & Pick<EditableSettings, RequiredSetting>,
  { ownerId, now, random }: { ownerId: string; now: Date; random: RandomSource },
): ChampionshipSettings {
  const settings: ChampionshipSettings = {
    ...CHAMPIONSHIP_DEFAULTS,
    pixKey: null,
    pixRecipient: null,
    ...input,
    id: random.randomUUID(),
    code: generateChampionshipCode(random),
    ownerId,
    status: 'draft',
    createdAt: now.toISOString(),
  };
  assertPayable(settings);
  return { ...settings, pixKey: normalizePixKey(settings, pixKeyType) };
}

export function updateChampionship(
  current: ChampionshipSettings,
  { pixKeyType, ...changes }: SettingsChanges,
  approvedCount: number,
): ChampionshipSettings {
  const updated = { ...current, ...changes };
  if (
    isDrawn(current) &&
    SETTINGS_LOCKED_BY_DRAW.some((setting) => updated[setting] !== current[setting])
  ) {
    throw new DomainError('settings_locked');
  }
  if (hasKnockout(current) && updated.hasThirdPlace !== current.hasThirdPlace) {
    throw new DomainError('knockout_already_generated');
  }
  if (updated.teamCount < approvedCount)
    throw new DomainError('team_count_below_approved', { count: approvedCount });
  assertPayable(updated);
  // A stored CPF can also be a valid phone number, so an unchanged key is not parsed again.
  const isKeyUnchanged = updated.pixKey === current.pixKey && !pixKeyType;
  return {
    ...updated,
    pixKey: isKeyUnchanged ? current.pixKey : normalizePixKey(updated, pixKeyType),
    status: deriveStatus(updated, approvedCount),
  };
}
