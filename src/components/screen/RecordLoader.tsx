import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/navigation/goBack';
import { createId } from '@/services/ids';
import { useAccess } from '@/session/sessionStore';
import type { LiveDocument } from '@/sync/useLiveDocument';
import { RecordStateView } from './RecordStateView';
import { ScrollScreen } from './ScrollScreen';

/** What a form edits. A new record has its `id` from the start, so saving twice creates it once. */
export interface FormTarget<Item> {
  id: string;
  original: Item | null;
}

interface RecordLoaderProps<Item> {
  title: string;
  /** The translations that explain a record which cannot be edited. */
  namespace: 'customers' | 'calendar';
  /** Null for a new record. */
  record: LiveDocument<Item> | null;
  canEdit(item: NoInfer<Item>, userId: string): boolean;
  children(target: FormTarget<Item>): ReactNode;
}

/** Gives a form its record as first loaded. Later changes leave typed text alone, and surface as a conflict on save. */
export function RecordLoader<Item extends { id: string; deleted: boolean }>({
  title,
  namespace,
  record,
  canEdit,
  children,
}: RecordLoaderProps<Item>) {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const [newId] = useState(createId);
  const [original, setOriginal] = useState<Item | null>(null);
  if (!record || original) return children({ id: original?.id ?? newId, original });
  if (record.item && !record.item.deleted && canEdit(record.item, userId)) setOriginal(record.item);

  return (
    <ScrollScreen title={title}>
      <RecordStateView
        state={record}
        missing={{
          icon: 'lock-closed-outline',
          title: t(`${namespace}.form.lockedTitle`),
          message: t(`${namespace}.form.lockedMessage`),
          action: { label: t('common.actions.close'), onPress: goBack },
        }}
      />
    </ScrollScreen>
  );
}
