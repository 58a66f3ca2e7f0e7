import type { MemoryItem } from '@fretside/core';
import Brain from 'lucide-react-native/icons/brain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useForgetFact } from '@/hooks/useForgetFact';
import { useIsOnline } from '@/stores/connectivityStore';
import { useAccountScope } from '@/stores/scopeContext';
import { createMemoryList } from '@/stores/tutor/memoryList';
import { radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

function RememberedFact({ item }: { item: MemoryItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { forgetFact, isForgetting } = useForgetFact(item.id);

  return (
    <View style={[styles.fact, { backgroundColor: colors.fill }]}>
      <Brain size={20} color={colors.text} />
      <View style={styles.texts}>
        <Text variant="caption" color="secondaryText">
          {t('chat.remembered')}
        </Text>
        <Text variant="label">{item.text}</Text>
      </View>
      <Touchable
        label={t('chat.undoLabel', { fact: item.text })}
        disabled={!isOnline || isForgetting}
        onPress={forgetFact}
        style={styles.undo}
      >
        <Text variant="label">{t('chat.undo')}</Text>
      </Touchable>
    </View>
  );
}

/** Shows those of an answer's memory items that the tutor still has. */
export function RememberedFacts({ itemIds }: { itemIds: string[] }) {
  const { list, startSyncing } = useAccountScope().getInstance(createMemoryList);
  const items = useStore(list, (state) => state.items);
  useEffect(startSyncing, [startSyncing]);

  return items
    ?.filter(({ id }) => itemIds.includes(id))
    .map((item) => <RememberedFact key={item.id} item={item} />);
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingLeft: spacing.card,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  texts: { flex: 1, paddingVertical: 10 },
  undo: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.card },
});
