import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorText } from '@/locales/i18n';

interface TextEntrySheetProps {
  title: string;
  label: string;
  placeholder?: string;
  initialText?: string;
  maxLength: number;
  isOpen: boolean;
  /** Gets one trimmed line. The sheet closes when this resolves, and shows the error if it rejects. */
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
}

/** Edits one short text. Unsaved text is still there when the sheet opens again. */
export function TextEntrySheet({
  title,
  label,
  placeholder,
  initialText = '',
  maxLength,
  isOpen,
  onSave,
  onClose,
}: TextEntrySheetProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const value = typedText ?? initialText;
  const text = value.replace(/\s+/g, ' ').trim();
  const excessLength = text.length - maxLength;
  const isValid = text !== '' && excessLength <= 0;

  const { runAction, isRunning, error, clearError } = useAsyncAction(async () => {
    if (!isValid) return;
    await onSave(text);
    setTypedText(null);
    onClose();
  });
  const saveErrorText = error === null ? undefined : getErrorText(error);

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onClosed={clearError}>
      <TextField
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={setTypedText}
        onSubmitEditing={() => runAction()}
        hintText={t('common.characterCount', { length: text.length, limit: maxLength })}
        errorText={excessLength > 0 ? t('common.tooLong', { count: excessLength }) : saveErrorText}
        autoFocus
        multiline
        submitBehavior="submit"
        returnKeyType="done"
        textAlignVertical="top"
      />
      <Button
        label={t('common.save')}
        isDisabled={!isValid}
        isLoading={isRunning}
        onPress={runAction}
      />
    </Sheet>
  );
}
