import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { describeError, showToast } from '@/lib/toast';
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
  /** For a send that has no outbox to hold its text: the draft stays, locked, until `onSend` resolves. */
  keepsDraftUntilSent?: boolean;
  describeFailure?(error: unknown): string;
  onSend(text: string): Promise<void> | void;
}

/** About six lines. */
const MAX_INPUT_HEIGHT = 140;

/** The text bar of a screen's `footer`. */
export function Composer({
  draftKey,
  label,
  sendLabel,
  maxLength,
  disabledReason,
  leading,
  keepsDraftUntilSent,
  describeFailure = describeError,
  onSend,
}: ComposerProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const draft = useDraft(draftKey);
  const [isLocked, setIsLocked] = useState(false);
  const { length } = draft.trim();
  const isTooLong = length > maxLength;
  const notice = isTooLong
    ? t('common.form.tooLong', { length: formatNumber(length), maxLength: formatNumber(maxLength) })
    : disabledReason;
  const canSend = length > 0 && !notice && !isLocked;

  async function sendDraft(): Promise<void> {
    // Read from the store: a second tap can arrive before the cleared draft renders.
    const text = getDraft(draftKey).trim();
    if (!text) return;
    setDraft(draftKey, '');
    try {
      await onSend(text);
    } catch (error) {
      setDraft(draftKey, `${text}\n${getDraft(draftKey)}`.trim());
      showToast(describeFailure(error), 'negative');
    }
  }

  async function sendLockedDraft(): Promise<void> {
    setIsLocked(true);
    try {
      await onSend(draft.trim());
      setDraft(draftKey, '');
    } catch (error) {
      showToast(describeFailure(error), 'negative');
    }
    setIsLocked(false);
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
            readOnly={isLocked}
            isRound
            isInvalid={isTooLong}
            style={{ maxHeight: MAX_INPUT_HEIGHT }}
          />
        </Column>
        <IconButton
          icon={isLocked ? 'hourglass-outline' : 'arrow-up'}
          size={44}
          variant={canSend ? 'filled' : 'outlined'}
          color={canSend ? 'accent' : 'text'}
          label={sendLabel ?? t('common.actions.send')}
          disabled={!canSend}
          aria-busy={isLocked}
          onPress={keepsDraftUntilSent ? sendLockedDraft : sendDraft}
        />
      </Row>
    </Column>
  );
}
