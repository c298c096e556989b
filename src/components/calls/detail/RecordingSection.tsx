import { useTranslation } from 'react-i18next';
import { getTalkDurationMs } from '@/calls/history/callStatus';
import type { Call } from '@/domain/calls/call';
import { canHearRecording } from '@/domain/recordings/recordingAccess';
import { useAccess } from '@/session/sessionStore';
import { CardList, CardRow } from '../../Card';
import type { IconName } from '../../Icon';
import { Section } from '../../SectionHeader';
import { RecordingPlayer } from './RecordingPlayer';

function RecordingNotice({ icon, text }: { icon: IconName; text: string }) {
  return (
    <CardList>
      <CardRow icon={icon} title={text} titleVariant="body" color="textSupporting" />
    </CardList>
  );
}

function RecordingContent({ call }: { call: Call }) {
  const { t } = useTranslation();
  if (!canHearRecording(useAccess(), call)) {
    return <RecordingNotice icon="lock-closed-outline" text={t('calls.recording.restricted')} />;
  }
  if (call.recordingKey === null) return <RecordingNotice icon="time-outline" text={t('calls.recording.waiting')} />;
  const expectedDurationSec = call.recordingDurationSec ?? (getTalkDurationMs(call) ?? 0) / 1000;
  return <RecordingPlayer callId={call.id} expectedDurationSec={expectedDurationSec} />;
}

export function RecordingSection({ call }: { call: Call }) {
  const { t } = useTranslation();
  // The summary card already says that no recording arrived.
  if (call.recordingKey === null && call.analysisState === 'failed') return null;
  return (
    <Section title={t('calls.recording.title')}>
      <RecordingContent call={call} />
    </Section>
  );
}
