import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { sizes, spacing } from '@/themes/tokens';

/** Keeps the pinned footer from pushing the plans off a small screen. */
const MAX_FONT_SCALE = 1.2;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  const links = [
    { label: t('paywall.terms'), onPress: () => openLegalPage('terms') },
    { label: t('paywall.privacy'), onPress: () => openLegalPage('privacy') },
    { label: t('paywall.pastConversations'), onPress: () => navigation.navigate('Conversations') },
  ];

  return (
    <View>
      <Text
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('paywall.renewalTerms')} {t('paywall.aiNotice')}
      </Text>
      <View style={styles.links}>
        {links.map(({ label, onPress }) => (
          <Touchable key={label} role="link" label={label} onPress={onPress} style={styles.link}>
            <Text
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.linkText}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', marginVertical: -spacing.small },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
  linkText: { textDecorationLine: 'underline' },
});
