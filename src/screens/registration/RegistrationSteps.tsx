import { useTranslation } from 'react-i18next';
import { Column, Icon, ProgressBar, Row, Text } from '@/components/kit';
import { colors } from '@/theme/tokens';

const STEPS = ['team', 'payment', 'approval'] as const;

export type RegistrationStep = (typeof STEPS)[number] | 'done';

export function RegistrationSteps({
  currentStep,
  hasFee,
}: {
  currentStep: RegistrationStep;
  hasFee: boolean;
}) {
  const { t } = useTranslation();
  const steps = STEPS.filter((step) => hasFee || step !== 'payment');
  const currentIndex = currentStep === 'done' ? steps.length : steps.indexOf(currentStep);
  return (
    <Row gap="xs">
      {steps.map((step, index) => (
        <Column key={step} gap="xs" grow>
          <ProgressBar
            fraction={index <= currentIndex ? 1 : 0}
            color={index < currentIndex ? colors.success : colors.link}
          />
          <Row gap="xs">
            {index < currentIndex && <Icon name="check" size={14} color={colors.success} />}
            <Text
              variant={index === currentIndex ? 'captionStrong' : 'caption'}
              color={index === currentIndex ? 'text' : 'textMuted'}
            >
              {t(`registrationStep.${step}`)}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}
