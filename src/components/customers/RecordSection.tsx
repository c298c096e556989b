import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/sync/connectivity';
import type { LiveList } from '@/sync/useLiveList';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../SectionHeader';
import { SkeletonCards } from '../Skeletons';
import { Text } from '../Text';

interface RecordSectionProps {
  kind: 'proposal' | 'activity';
  customerId: string;
  list: LiveList<unknown>;
  children: ReactNode;
}

function SectionState({ kind, list }: Pick<RecordSectionProps, 'kind' | 'list'>) {
  const { t } = useTranslation();
  if (list.status === 'loading') return <SkeletonCards cardCount={1} />;
  const messages = {
    ready: t(`customers.${kind}.empty`),
    offline: t('common.states.offlineMessage'),
    failed: t(`common.errors.${list.errorCode ?? 'internal'}`),
  };
  return (
    <Card>
      <Text color="textSupporting">{messages[list.status]}</Text>
      {list.status === 'failed' && <Button variant="outlined" label={t('common.actions.retry')} onPress={list.retry} />}
    </Card>
  );
}

/** A paged block of the customer card, with its Add action and its loading, empty, offline and failed states. */
export function RecordSection({ kind, customerId, list, children }: RecordSectionProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Section
      title={t(`customers.${kind}.section`)}
      action={{
        text: t('common.actions.add'),
        label: t(`customers.${kind}.add`),
        icon: 'add',
        onPress: () => router.navigate({ pathname: `/${kind}-form`, params: { customerId } }),
      }}
    >
      {list.items.length > 0 ? children : <SectionState kind={kind} list={list} />}
      {list.hasMore && !isOffline && (
        <Button variant="plain" label={t(`customers.${kind}.showMore`)} onPress={list.loadMore} />
      )}
    </Section>
  );
}
