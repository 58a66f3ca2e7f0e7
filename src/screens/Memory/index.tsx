import { MAX_MEMORY_ITEM_COUNT, MAX_MEMORY_ITEM_LENGTH, type MemoryItem } from '@fretside/core';
import Brain from 'lucide-react-native/icons/brain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { TextEntrySheet } from '@/components/TextEntrySheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { RetryNotice } from '@/components/RetryNotice';
import { EdgeFades } from '@/components/ui/EdgeFades';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSyncedList } from '@/hooks/useSyncedList';
import { useIsOnline } from '@/stores/connectivityStore';
import { useAccountScope } from '@/stores/scopeContext';
import { createMemoryList } from '@/stores/tutor/memoryList';
import { spacing } from '@/themes/tokens';

import { MemoryRow } from './MemoryRow';

function FactList({ items, onClear }: { items: MemoryItem[]; onClear: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (items.length === 0) {
    return (
      <EmptyState icon={Brain} title={t('memory.emptyTitle')} message={t('memory.emptyMessage')} />
    );
  }
  return (
    <>
      <Text color="secondaryText">{t('memory.intro')}</Text>
      {items.length >= MAX_MEMORY_ITEM_COUNT && <Notice tone="warning" text={t('memory.full')} />}
      <View>
        <View style={styles.summary}>
          <Text variant="title" role="heading" isTabular style={styles.count}>
            {t('memory.count', { itemCount: items.length, limit: MAX_MEMORY_ITEM_COUNT })}
          </Text>
          <Button
            variant="secondary"
            isCompact
            label={t('memory.clearAll')}
            isDisabled={!isOnline}
            onPress={onClear}
          />
        </View>
        <ListSection>
          {items.map((item) => (
            <MemoryRow key={item.id} item={item} />
          ))}
        </ListSection>
      </View>
    </>
  );
}

export function MemoryScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const memory = useAccountScope().getInstance(createMemoryList);
  const { items, loadError, refresh } = useSyncedList(memory.list);
  const [openSheet, setOpenSheet] = useState<'add' | 'clear' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const addButton = items && (
    <Button
      icon={Plus}
      label={t('memory.add')}
      isDisabled={!isOnline || items.length >= MAX_MEMORY_ITEM_COUNT}
      onPress={() => setOpenSheet('add')}
    />
  );

  return (
    <Screen title={t('memory.title')} layout="fill" footer={addButton}>
      <OfflineBanner hint={t('memory.offlineHint')} />
      <EdgeFades>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {items === null && loadError === null && <LoadingState />}
          {items === null && loadError !== null && (
            <ErrorState
              title={t('memory.loadFailed')}
              error={loadError}
              onRetry={() => void refresh()}
            />
          )}
          {items !== null && loadError !== null && isOnline && (
            <RetryNotice text={t('memory.refreshFailed')} onRetry={refresh} />
          )}
          {items !== null && <FactList items={items} onClear={() => setOpenSheet('clear')} />}
        </ScrollView>
      </EdgeFades>
      <TextEntrySheet
        title={t('memory.add')}
        label={t('memory.factLabel')}
        placeholder={t('memory.factPlaceholder')}
        maxLength={MAX_MEMORY_ITEM_LENGTH}
        isOpen={openSheet === 'add'}
        onSave={memory.addFact}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={t('memory.clearTitle')}
        message={t('memory.clearMessage')}
        confirmLabel={t('memory.clearConfirm')}
        isOpen={openSheet === 'clear'}
        onConfirm={memory.clearItems}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginBottom: spacing.small,
  },
  count: { flex: 1 },
});
