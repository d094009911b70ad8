import {
  createSessionSchema,
  requestSignInCodeSchema,
  updateAccountSchema,
} from '@vilacopa/contract/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, showErrorToast, showToast, Text } from '@/components/kit';
import { Screen } from '@/components/layout/Screen';
import { FormTextField } from '@/forms/FormFields';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { useBackAction } from '@/hooks/useBackAction';
import { useEndSession, useRequestCode, useSignIn, useUpdateAccount } from '@/queries/account';
import { useCurrentUser } from '@/runtime/context';

interface StepProps {
  heading: string;
  explanation: string;
  submitLabel: string;
  isSubmitting: boolean;
  submitForm: () => void;
  onBack: () => void;
  children: ReactNode;
}

function Step({
  heading,
  explanation,
  submitLabel,
  isSubmitting,
  submitForm,
  onBack,
  children,
}: StepProps) {
  const { t } = useTranslation();
  useBackAction(onBack);
  return (
    <Screen
      title={t('signIn.title')}
      leading={<IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Text variant="headline">{heading}</Text>
      <Text color="textMuted">{explanation}</Text>
      {children}
    </Screen>
  );
}

function EmailStep({
  email,
  onSent,
  onBack,
}: {
  email: string;
  onSent: (email: string) => void;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, ...formState } = useSchemaForm(
    requestSignInCodeSchema,
    { email },
    async (values) => {
      await requestCode.mutateAsync(values.email);
      onSent(values.email);
    },
  );
  return (
    <Step
      {...formState}
      heading={t('signIn.emailHeading')}
      explanation={t('signIn.emailExplanation')}
      submitLabel={t('signIn.sendCode')}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={formState.submitForm}
      />
      {/* The app may have been closed while the user was reading the e-mail. */}
      <Button
        variant="ghost"
        label={t('signIn.haveCode')}
        onPress={formState.form.handleSubmit((values) => onSent(values.email))}
      />
    </Step>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, ...formState } = useSchemaForm(
    createSessionSchema,
    { email, code: '' },
    useSignIn().mutateAsync,
  );
  const submitIfComplete = (code: string) => {
    if (createSessionSchema.shape.code.safeParse(code).success) formState.submitForm();
  };
  const resendCode = () =>
    requestCode.mutate(email, {
      onSuccess: () => showToast(t('signIn.codeResent')),
      onError: showErrorToast,
    });
  return (
    <Step
      {...formState}
      heading={t('signIn.codeHeading')}
      explanation={t('signIn.codeExplanation', { email })}
      submitLabel={t('signIn.title')}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitIfComplete}
        style={styles.code}
      />
      <Button
        variant="ghost"
        label={t('signIn.resendCode')}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </Step>
  );
}

function NameStep({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const endSession = useEndSession(onCancel);
  const { control, ...formState } = useSchemaForm(
    updateAccountSchema,
    { displayName: '' },
    useUpdateAccount().mutateAsync,
  );
  return (
    <Step
      {...formState}
      heading={t('signIn.nameHeading')}
      explanation={t('signIn.nameExplanation')}
      submitLabel={t('common.continue')}
      onBack={() => endSession.mutate('signOut')}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={formState.submitForm}
      />
    </Step>
  );
}

export function SignInForm({ onCancel }: { onCancel: () => void }) {
  const user = useCurrentUser();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  if (user) return <NameStep onCancel={onCancel} />;
  if (isCodeSent)
    return <CodeStep email={email} onBack={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <EmailStep
      email={email}
      onSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
      onBack={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
