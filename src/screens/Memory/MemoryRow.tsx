import type { MemoryItem } from '@fretside/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useForgetFact } from '@/hooks/useForgetFact';

import { useIsOnline } from '@/stores/connectivityStore';

const SOURCE_ICONS = { tutor: MessageCircle, user: Pencil };

export function MemoryRow({ item }: { item: MemoryItem }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { forgetFact, isForgetting } = useForgetFact(item.id);

  return (
    <ListRow
      icon={SOURCE_ICONS[item.source]}
      title={item.text}
      subtitle={t(`memory.sources.${item.source}`)}
      isLoading={isForgetting}
      trailing={
        <IconButton
          variant="plain"
          icon={Trash}
          color="secondaryText"
          label={t('memory.deleteLabel', { fact: item.text })}
          isDisabled={!isOnline}
          onPress={forgetFact}
        />
      }
    />
  );
}
