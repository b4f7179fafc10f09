import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ListGroup,
  ListRow,
  NavigationBar,
  PageHeading,
  Screen,
  Section,
  Sheet,
} from '@/shared/components';
import { useUpdateUser } from '@/shared/hooks/useUser';
import { colors, containerPresets } from '@/shared/theme';
import { useCrisisContacts } from '../hooks/useCrisisContacts';
import { CRISIS_COUNTRIES, OTHER_COUNTRY } from '../utils/crisisLines';
import { callNumber, openHelplineDirectory } from '../utils/crisisLinks';

export function CrisisHelpScreen() {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const { country, lines, emergencyNumber } = useCrisisContacts();
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  const getCountryName = (code) => t([`safety.countries.${code}`, 'safety.otherCountry']);

  function selectCountry(crisisCountry) {
    setIsCountrySheetOpen(false);
    updateUser({ crisisCountry });
  }

  return (
    <Screen header={<NavigationBar title={t('safety.title')} />}>
      <PageHeading title={t('safety.heading')} subtitle={t('safety.message')} />
      <ListGroup>
        {lines.map(({ number, hours = 'crisisLine' }) => (
          <ListRow
            key={number}
            icon={Phone}
            color={colors.mood}
            isIconFilled
            title={t('safety.call', { number })}
            subtitle={t(`safety.${hours}`)}
            onPress={() => callNumber(number)}
          />
        ))}
        <ListRow
          icon={Siren}
          color={colors.danger}
          title={t('safety.call', { number: emergencyNumber })}
          subtitle={t('safety.emergency')}
          onPress={() => callNumber(emergencyNumber)}
        />
        <ListRow
          icon={Globe}
          color={colors.hrv}
          title={t('safety.directory.title')}
          subtitle={t('safety.directory.subtitle')}
          onPress={openHelplineDirectory}
        />
      </ListGroup>
      <Section title={t('safety.country')}>
        <ListGroup>
          <ListRow
            icon={MapPin}
            color={colors.sleep}
            title={getCountryName(country)}
            subtitle={t('safety.changeCountry')}
            onPress={() => setIsCountrySheetOpen(true)}
          />
        </ListGroup>
      </Section>
      {isCountrySheetOpen && (
        <Sheet title={t('safety.country')} onClose={() => setIsCountrySheetOpen(false)}>
          <View role="radiogroup" style={containerPresets.chipRow}>
            {[...CRISIS_COUNTRIES, OTHER_COUNTRY].map((code) => (
              <Chip
                key={code}
                role="radio"
                label={getCountryName(code)}
                isSelected={code === country}
                onPress={() => selectCountry(code)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
