import { type Genre, GENRES } from '@fretside/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SafetyNotice } from '@/components/SafetyNotice';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePageSize } from '@/hooks/usePageSize';
import { useSessionStore } from '@/stores/sessionStore';
import { spacing } from '@/themes/tokens';

import { type CatalogRow, listCatalogRows } from './catalogRows';
import { ProgressionTile } from './ProgressionTile';

const MAX_COVER_SIZE = 240;

function RowContent({ row, coverSize }: { row: CatalogRow; coverSize: number }) {
  const { t } = useTranslation();
  if (row.type === 'heading') {
    return (
      <Text variant="section" role="heading" style={styles.heading}>
        {t(`progressions.genres.${row.genre}`)}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      {row.type === 'wideTile' ? (
        <ProgressionTile progression={row.progression} coverSize={coverSize} isWide />
      ) : (
        // Keyed by column, so that a recycled row keeps its views.
        row.progressions.map((progression, columnIndex) => (
          <ProgressionTile key={columnIndex} progression={progression} coverSize={coverSize} />
        ))
      )}
    </View>
  );
}

export function ProgressionsScreen() {
  const { t } = useTranslation();
  const isVisitor = useSessionStore((state) => state.account === null);
  const [selectedGenre, setSelectedGenre] = useState<Genre | null>(null);
  const gridWidth = usePageSize().width - 2 * spacing.gutter;
  const columnCount = Math.ceil(gridWidth / MAX_COVER_SIZE);
  const coverSize = (gridWidth - (columnCount - 1) * spacing.medium) / columnCount;
  const rows = useMemo(
    () => listCatalogRows(selectedGenre, columnCount),
    [selectedGenre, columnCount],
  );

  return (
    <Screen
      header="tab"
      layout="fill"
      title={t('progressions.title')}
      footer={isVisitor && <SafetyNotice />}
      contentStyle={styles.content}
    >
      <ChipRow>
        {[null, ...GENRES].map((genre) => (
          <Chip
            key={genre}
            label={genre ? t(`progressions.genres.${genre}`) : t('progressions.allGenres')}
            isSelected={genre === selectedGenre}
            onPress={() => setSelectedGenre(genre)}
          />
        ))}
      </ChipRow>
      <FlashList
        // A new list for each genre starts at its top.
        key={selectedGenre}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <RowContent row={item} coverSize={coverSize} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.tiny },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.small, paddingBottom: 10 },
  row: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
});
