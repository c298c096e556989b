import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryRow } from '@/calls/history/historyRows';
import { useCallBadgeCount } from '@/calls/history/useCallBadgeCount';
import { useCallHistory } from '@/calls/history/useCallHistory';
import type { CallFilter } from '@/domain/calls/callView';
import { useFormatters } from '@/i18n/useFormatters';
import { useShellGeometry } from '@/navigation/shellContext';
import { GUTTER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { ExtensionStatusTag } from '../availability/ExtensionStatusTag';
import { Button } from '../Button';
import { Segments } from '../Chips';
import { PhoneStatusBanner } from '../phone/PhoneStatusBanner';
import { SectionHeader } from '../SectionHeader';
import { TabListScreen } from '../shell/TabListScreen';
import { CallBackRow } from './CallBackRow';
import { CallRow } from './CallRow';

const FILTERS: CallFilter[] = ['all', 'incoming', 'outgoing', 'missed'];
/** Lets the last row scroll clear of the Keypad button. */
const KEYPAD_CLEARANCE = 76;

export function CallList({ selectedId, onSelect }: { selectedId: string | null; onSelect(callId: string): void }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const styles = useStyles();
  const [filter, setFilter] = useState<CallFilter>('all');
  const { list, todayCalls, loadMoreCallBacks } = useCallHistory(filter);
  const callBackCount = useCallBadgeCount();
  // In an upright window, a floating button could cover the text of an empty list.
  const isKeypadFloating = useShellGeometry().navigation === 'rail' || list.items.length > 0;

  const subtitleParts = compact([
    todayCalls && t(todayCalls.isLowerBound ? 'calls.todayAtLeast' : 'calls.today', { count: todayCalls.count }),
    callBackCount > 0 && t('calls.toCallBack', { total: callBackCount }),
  ]);

  function renderRow({ item: row }: { item: HistoryRow }) {
    switch (row.kind) {
      case 'callBackHeader':
        return <SectionHeader hasGutter title={t('calls.callBacks.title')} />;
      case 'callBack':
        return <CallBackRow callBack={row.callBack} selectedCallId={selectedId} onSelect={onSelect} />;
      case 'moreCallBacks':
        return filter === 'missed' ? (
          <Button variant="plain" label={t('common.actions.showMore')} onPress={loadMoreCallBacks} />
        ) : (
          <Button variant="plain" label={t('calls.callBacks.showAll')} onPress={() => setFilter('missed')} />
        );
      case 'day':
        return <SectionHeader hasGutter title={formatRelativeDay(row.dayStart)} />;
      case 'call':
        return <CallRow call={row.call} isSelected={row.call.id === selectedId} onSelect={onSelect} />;
    }
  }

  return (
    <TabListScreen
      title={t('common.tabs.calls')}
      subtitle={subtitleParts.join(' · ')}
      titleAccessory={<ExtensionStatusTag />}
      list={list}
      renderItem={renderRow}
      getItemType={(row) => row.kind}
      contentContainerStyle={isKeypadFloating && styles.content}
      empty={{
        icon: filter === 'missed' ? 'checkmark-done-outline' : 'call-outline',
        title: t(`calls.empty.${filter}.title`),
        message: t(`calls.empty.${filter}.message`),
        action: filter === 'all' ? undefined : { label: t('calls.empty.showAll'), onPress: () => setFilter('all') },
      }}
      controls={
        <>
          <PhoneStatusBanner style={styles.control} />
          <Segments<CallFilter>
            label={t('calls.filters.label')}
            options={FILTERS.map((value) => ({ value, label: t(`calls.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
            style={styles.control}
          />
        </>
      }
      overlay={
        <Button
          isLarge
          icon="keypad"
          label={t('calls.keypad')}
          onPress={() => router.navigate('/dialer')}
          style={[styles.keypad, isKeypadFloating && styles.floating]}
        />
      }
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  content: { paddingBottom: KEYPAD_CLEARANCE },
  control: { marginHorizontal: GUTTER },
  keypad: {
    alignSelf: 'flex-end',
    marginRight: GUTTER,
    marginBottom: SPACE.md,
    paddingHorizontal: 20,
    boxShadow: `0 6px 12px ${colors.shadow}`,
  },
  floating: { position: 'absolute', right: 0, bottom: 0 },
}));
