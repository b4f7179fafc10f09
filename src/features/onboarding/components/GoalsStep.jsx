import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { LegalLinks } from '@/features/legal/components/LegalLinks';
import { CrisisHelpCard } from '@/features/safety/components/CrisisHelpCard';
import {
  Button,
  CheckboxCard,
  Chip,
  Notice,
  PageHeading,
  Screen,
  TextField,
} from '@/shared/components';
import { useUpdateUser, useUser } from '@/shared/hooks/useUser';
import { colors, containerPresets } from '@/shared/theme';
import { detectSelfHarm } from '@morrow/functions/domain/detectSelfHarm';
import { PROCESSING_CONSENT_VERSION } from '@morrow/functions/domain/users';

/** Leaves room for the selected options within the 1,000 characters of `User.goalsText`. */
const MAX_FREE_TEXT_LENGTH = 500;

const OPTION_COLORS = {
  energy: colors.energy,
  sleep: colors.sleep,
  mood: colors.mood,
  stress: colors.heart,
  focus: colors.sleep,
  movement: colors.steps,
  supplements: colors.supplement,
  weight: colors.weight,
};

export function GoalsStep({ header, answers, onChangeAnswers, onComplete }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const [hasConsented, setHasConsented] = useState(Boolean(user.processingConsent));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollRef = useRef(null);
  const { selectedOptions, freeText } = answers;
  const getOptionLabel = (option) => t(`onboarding.goals.options.${option}`);

  function toggleOption(option) {
    const otherOptions = selectedOptions.filter((selected) => selected !== option);
    onChangeAnswers({
      freeText,
      selectedOptions: selectedOptions.includes(option) ? otherOptions : [...otherOptions, option],
    });
  }

  function scrollToConsent() {
    scrollRef.current.scrollToEnd();
  }

  function requireConsent() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    scrollToConsent();
  }

  async function submitGoals() {
    const isStored = await updateUser({
      goalsText: [...selectedOptions.map(getOptionLabel), freeText.trim()]
        .filter(Boolean)
        .join('. '),
      processingConsent: {
        version: PROCESSING_CONSENT_VERSION,
        acceptedAt: new Date().toISOString(),
      },
    });
    if (isStored) onComplete();
  }

  const footer = (
    <Button
      label={t('common.continue')}
      isDisabled={freeText.length > MAX_FREE_TEXT_LENGTH}
      onPress={hasConsented ? submitGoals : requireConsent}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <PageHeading title={t('onboarding.goals.title')} subtitle={t('onboarding.goals.subtitle')} />
      <View style={containerPresets.chipRow}>
        {Object.entries(OPTION_COLORS).map(([option, color]) => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            color={color}
            isSelected={selectedOptions.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </View>
      <TextField
        multiline
        label={t('onboarding.goals.freeTextLabel')}
        placeholder={t('onboarding.goals.freeTextPlaceholder')}
        lengthLimit={MAX_FREE_TEXT_LENGTH}
        value={freeText}
        onChangeText={(text) => onChangeAnswers({ selectedOptions, freeText: text })}
      />
      {detectSelfHarm(freeText) && <CrisisHelpCard />}
      <CheckboxCard
        label={t('onboarding.goals.consent')}
        value={hasConsented}
        onChange={setHasConsented}
      />
      {isSubmitted && !hasConsented && (
        <View onLayout={scrollToConsent}>
          <Notice message={t('onboarding.goals.consentRequired')} />
        </View>
      )}
      <LegalLinks />
    </Screen>
  );
}
