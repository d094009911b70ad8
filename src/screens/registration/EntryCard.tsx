import { updateEntrySchema, type EntryWithTeam } from '@vilacopa/contract/schemas';
import type { Championship } from '@vilacopa/engine/model';
import { formatMoney } from '@vilacopa/engine/money';
import {
  getEntryState,
  hasPayment,
  isFeeSettled,
  isInDraw,
  isWithdrawn,
} from '@vilacopa/engine/registration';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import {
  Button,
  Caption,
  Card,
  Column,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Text,
} from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { FormTextField } from '@/forms/FormFields';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { joinDetails } from '@/i18n/football';
import { useRejectEntry, useUpdateEntry } from '@/queries/entries';
import { describeRejectedEntry } from './describe-rejected-entry';

const PAYMENT_COLORS = {
  pending: 'textMuted',
  awaiting_confirmation: 'warning',
  paid: 'success',
  rejected: 'dangerText',
} as const;

const reasonSchema = updateEntrySchema.pick({ reason: true });

const EntryOptionsSheet = withPortal(function EntryOptionsSheet({
  entry,
  onClose,
}: {
  entry: EntryWithTeam;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { mutate } = useUpdateEntry(entry.id);
  const rejectEntry = useRejectEntry(entry.id);
  const { control, submitForm, isDirty, isSubmitting } = useSchemaForm(
    reasonSchema,
    { reason: '' },
    ({ reason }) => rejectEntry.mutateAsync(reason).then(onClose),
  );
  const isApproved = entry.approval === 'approved';

  return (
    <Sheet
      title={entry.team.name}
      leading={<Crest team={entry.team} size={32} />}
      isDirty={isDirty}
      onClose={onClose}
    >
      {(isApproved || hasPayment(entry)) && (
        <ListCard>
          {isApproved ? (
            <ListRow
              icon="undo"
              title={t('registrations.revokeApproval')}
              onPress={() => mutate({ approval: 'pending' }, { onSuccess: onClose })}
            />
          ) : (
            <ListRow
              icon="money"
              title={t('registrations.rejectPayment')}
              subtitle={t('registrations.rejectPaymentHint')}
              onPress={() => mutate({ paymentStatus: 'rejected' }, { onSuccess: onClose })}
            />
          )}
        </ListCard>
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('registrations.reason')}
        hint={t('registrations.reasonHint')}
        multiline
      />
      <Button
        variant="danger"
        label={t('registrations.reject')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
});

export function EntryCard({
  championship,
  entry,
}: {
  championship: Championship;
  entry: EntryWithTeam;
}) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateEntry(entry.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFee = entry.feeCents > 0;
  const canConfirmPayment = !isFeeSettled(entry);
  const canApprove =
    entry.approval !== 'approved' && championship.status === 'registration' && !isWithdrawn(entry);

  return (
    <Card testID="entry-card">
      <Row>
        <Crest team={entry.team} size={36} />
        <Column gap="none" grow>
          <Text variant="heading">{entry.team.name}</Text>
          {hasFee && (
            <Caption color={PAYMENT_COLORS[entry.paymentStatus]}>
              {joinDetails(formatMoney(entry.feeCents), t(`paymentStatus.${entry.paymentStatus}`))}
            </Caption>
          )}
        </Column>
        {!isInDraw(entry, championship) && (
          <IconButton
            icon="more"
            label={t('registrations.options', { team: entry.team.name })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {hasFee && <Caption selectable>{t('entry.txid', { txid: entry.txid })}</Caption>}
      {entry.approval === 'rejected' && (
        <Text color="dangerText">{describeRejectedEntry(entry)}</Text>
      )}
      {(canConfirmPayment || canApprove) && (
        <Row>
          {canConfirmPayment && (
            <Button
              grow
              variant={entry.paymentStatus === 'awaiting_confirmation' ? 'primary' : 'secondary'}
              label={t('registrations.confirmPayment')}
              isLoading={isPending && variables.paymentStatus === 'paid'}
              onPress={() => mutate({ paymentStatus: 'paid' })}
            />
          )}
          {canApprove && (
            <Button
              grow
              variant={canConfirmPayment || entry.approval === 'rejected' ? 'secondary' : 'primary'}
              label={t('registrations.approve')}
              isLoading={isPending && variables.approval === 'approved'}
              onPress={() => mutate({ approval: 'approved' })}
            />
          )}
        </Row>
      )}
      {entry.paymentStatus === 'paid' && getEntryState(entry, championship) === 'refundDue' && (
        <Button
          variant="secondary"
          label={t('registrations.markRefunded')}
          disabled={isPending}
          onPress={() => mutate({ paymentStatus: 'pending' })}
        />
      )}
      {isSheetOpen && <EntryOptionsSheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
