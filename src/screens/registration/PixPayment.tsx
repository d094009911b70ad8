import type { EntryWithTeam } from '@vilacopa/contract/schemas';
import { formatAmount, formatMoney } from '@vilacopa/engine/money';
import { buildBrCode } from '@vilacopa/engine/pix';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Crest } from '@/components/football/Crest';
import {
  Button,
  Caption,
  Card,
  Column,
  Row,
  showErrorToast,
  showToast,
  Text,
} from '@/components/kit';
import { colors, radii } from '@/theme/tokens';

const QR_CODE_SIZE = 228;
const QR_QUIET_ZONE = 18;

export function PixPayment({
  entry,
  pixKey,
  city,
}: {
  entry: EntryWithTeam;
  pixKey: string;
  city: string;
}) {
  const { t } = useTranslation();
  const recipient = entry.pixRecipient ?? '';
  const brCode = buildBrCode({
    key: pixKey,
    amountCents: entry.feeCents,
    recipient,
    city,
    txid: entry.txid,
  });
  const copyText = (text: string) =>
    setStringAsync(text).then(
      (isCopied) =>
        isCopied ? showToast(t('pix.copied')) : showToast(t('pix.copyFailed'), 'danger'),
      showErrorToast,
    );

  return (
    <>
      <Card variant="hero">
        <Row>
          <Column gap="none" grow>
            <Text variant="overline" color="textMuted">
              {t('pix.feeFor', { team: entry.team.name })}
            </Text>
            <Text variant="score" style={styles.amount}>
              {formatMoney(entry.feeCents)}
            </Text>
            <Caption>{t('pix.recipient', { recipient })}</Caption>
          </Column>
          <Crest team={entry.team} size={56} />
        </Row>
        <View style={styles.code}>
          <Caption selectable numberOfLines={1}>
            {brCode}
          </Caption>
        </View>
        <Button icon="copy" label={t('pix.copyCode')} onPress={() => copyText(brCode)} />
      </Card>
      <Card>
        <View accessible role="img" aria-label={t('pix.qrCode')} style={styles.qrCode}>
          <QRCode value={brCode} size={QR_CODE_SIZE} quietZone={QR_QUIET_ZONE} />
        </View>
        <Caption align="center">{t('pix.instructions')}</Caption>
        <Text selectable align="center">{`${t('form.pixKey')}: ${pixKey}`}</Text>
        <Row>
          <Button
            grow
            variant="secondary"
            label={t('pix.copyKey')}
            onPress={() => copyText(pixKey)}
          />
          <Button
            grow
            variant="secondary"
            label={t('pix.copyAmount')}
            onPress={() => copyText(formatAmount(entry.feeCents).replaceAll('.', ''))}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 42, marginVertical: -15 },
  code: { padding: 12, borderRadius: radii.md, backgroundColor: colors.background },
  qrCode: { alignSelf: 'center', borderRadius: radii.md, overflow: 'hidden' },
});
