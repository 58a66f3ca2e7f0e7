import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatRecentTime } from '@/lib/formatRecentTime';
import { accentColors, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import type { ConversationListRow } from './listRows';

export type RowAction = 'rename' | 'delete';

const ACTION_WIDTH = 84;

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  fill: 'text' | 'dangerText';
  onPress: () => void;
}

function SwipeAction({ icon: Icon, label, fill, onPress }: SwipeActionProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[fill] }]}
    >
      <Icon size={20} color={colors.invertedText} />
      <Text variant="label" color="invertedText" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ConversationRowProps {
  row: ConversationListRow;
  isCurrent: boolean;
  onOpen: () => void;
  onAction: (action: RowAction) => void;
  /** Called as the actions slide in, with a function that hides them again. */
  onReveal: (hideActions: () => void) => void;
}

export function ConversationRow({
  row,
  isCurrent,
  onOpen,
  onAction,
  onReveal,
}: ConversationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [areActionsShown, setAreActionsShown] = useState(false);
  const timeText = formatRecentTime(row.updatedAt, t('conversations.yesterday'));
  const actions = [
    { name: 'rename', label: t('conversations.rename'), icon: Pencil, fill: 'text' },
    { name: 'delete', label: t('common.delete'), icon: Trash, fill: 'dangerText' },
  ] as const;
  const hideActions = () => swipeableRef.current?.close();

  function selectAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    hideActions();
    if (action) onAction(action.name);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={row.isStored}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      onSwipeableWillOpen={() => {
        setAreActionsShown(true);
        if (!areActionsShown) onReveal(hideActions);
      }}
      onSwipeableWillClose={() => setAreActionsShown(false)}
      renderRightActions={() => (
        <View aria-hidden={!areActionsShown} style={styles.actions}>
          {actions.map(({ name, ...action }) => (
            <SwipeAction key={name} {...action} onPress={() => selectAction(name)} />
          ))}
        </View>
      )}
      childrenContainerStyle={{ backgroundColor: colors.page }}
    >
      <Touchable
        label={row.title}
        accessibilityHint={`${timeText}. ${row.snippet}`}
        aria-selected={isCurrent}
        accessibilityActions={
          row.isStored ? actions.map(({ name, label }) => ({ name, label })) : []
        }
        onAccessibilityAction={({ nativeEvent }) => selectAction(nativeEvent.actionName)}
        onPress={onOpen}
        onLongPress={row.isStored ? () => swipeableRef.current?.openRight() : undefined}
        style={[styles.row, { borderBottomColor: colors.border }]}
      >
        <View style={styles.heading}>
          {isCurrent && <View style={styles.currentMarker} />}
          <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {row.title}
          </Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {timeText}
          </Text>
        </View>
        <Text
          variant="callout"
          color={row.hasFailedTurn ? 'dangerText' : 'secondaryText'}
          numberOfLines={2}
        >
          {row.snippet}
        </Text>
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 3,
    marginLeft: spacing.gutter,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.card,
    borderBottomWidth: 1,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
  currentMarker: { width: 11, height: 11, borderRadius: 3, backgroundColor: accentColors.root },
  title: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
  },
});
