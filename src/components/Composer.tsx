import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { showErrorToast } from '@/lib/toast';
import { getDraft, setDraft, useDraft } from '@/sync/drafts';
import { SPACE } from '@/theme/metrics';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Input } from './TextField';

interface ComposerProps {
  /** The draft under this key survives restarts, and comes back when `onSend` rejects. */
  draftKey: string;
  /** The input's accessible name and placeholder. */
  label: string;
  sendLabel?: string;
  /** Longer text is refused with a message, never cut. */
  maxLength: number;
  /** Disables sending and is shown above the input. Typing stays possible. */
  disabledReason?: string | null;
  leading?: ReactNode;
  onSend(text: string): Promise<void> | void;
}

/** About six lines. */
const MAX_INPUT_HEIGHT = 140;

/** The text bar of a screen's `footer`. */
export function Composer({ draftKey, label, sendLabel, maxLength, disabledReason, leading, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const draft = useDraft(draftKey);
  const { length } = draft.trim();
  const isTooLong = length > maxLength;
  const notice = isTooLong
    ? t('common.form.tooLong', { length: formatNumber(length), maxLength: formatNumber(maxLength) })
    : disabledReason;
  const canSend = length > 0 && !notice;

  async function sendDraft(): Promise<void> {
    // Read from the store: a second tap can arrive before the cleared draft renders.
    const text = getDraft(draftKey).trim();
    if (!text) return;
    setDraft(draftKey, '');
    try {
      await onSend(text);
    } catch (error) {
      setDraft(draftKey, `${text}\n${getDraft(draftKey)}`.trim());
      showErrorToast(error);
    }
  }

  return (
    <Column gap={SPACE.sm}>
      {notice ? (
        <Text aria-live="polite" variant="label" color={isTooLong ? 'negative' : 'warning'} align="center">
          {notice}
        </Text>
      ) : null}
      <Row gap={SPACE.sm} align="flex-end">
        {leading}
        <Column fill>
          <Input
            label={label}
            placeholder={label}
            value={draft}
            onChangeText={(text) => setDraft(draftKey, text)}
            multiline
            isRound
            isInvalid={isTooLong}
            style={{ maxHeight: MAX_INPUT_HEIGHT }}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          size={44}
          variant={canSend ? 'filled' : 'outlined'}
          color={canSend ? 'accent' : 'text'}
          label={sendLabel ?? t('common.actions.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
    </Column>
  );
}
