import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';

export function Introduction({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.introduction}>
      <Logo size={64} />
      <Text variant="headline" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.small, paddingVertical: spacing.small },
  title: { marginTop: spacing.small },
});
