import { sum } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Poll } from '@/domain/chats/message';
import { SPACE } from '@/theme/metrics';
import { Column, Row } from '../../Flex';
import { Icon } from '../../Icon';
import { ProgressBar } from '../../Indicators';
import { Text } from '../../Text';
import type { BubblePlacement } from '../../thread/bubbleShape';
import { CardBubble } from './CardBubble';

function PollOption({ text, voteCount, totalCount }: { text: string; voteCount: number; totalCount: number }) {
  const { t } = useTranslation();
  const hasVotes = voteCount > 0;
  return (
    <Column accessible role="listitem" aria-label={`${text}, ${t('chats.poll.votes', { count: voteCount })}`} gap={3}>
      <Row gap={SPACE.sm}>
        <Text color={hasVotes || totalCount === 0 ? 'text' : 'textSupporting'} fill>
          {text}
        </Text>
        <Text variant="figure" color={hasVotes ? 'accentText' : 'textSupporting'}>
          {voteCount}
        </Text>
      </Row>
      <ProgressBar fraction={hasVotes ? voteCount / totalCount : 0} />
    </Column>
  );
}

export function PollBubble({ poll, placement }: { poll: Poll; placement: BubblePlacement }) {
  const { t } = useTranslation();
  const totalCount = sum(poll.votes);
  return (
    <CardBubble placement={placement} style={{ padding: SPACE.md, paddingTop: 10, gap: SPACE.sm }}>
      <Row justify="space-between" style={{ flexWrap: 'wrap', columnGap: SPACE.sm }}>
        <Text weight="semibold" style={{ maxWidth: '100%' }}>
          {poll.question}
        </Text>
        <Row gap={SPACE.xs}>
          <Icon name="stats-chart" size={11} color="textFaint" />
          <Text variant="caption">{`${t('chats.kinds.poll')} · ${t('chats.poll.votes', { count: totalCount })}`}</Text>
        </Row>
      </Row>
      <Column role="list" aria-label={poll.question} gap={7}>
        {poll.options.map((text, index) => (
          <PollOption key={index} text={text} voteCount={poll.votes[index] ?? 0} totalCount={totalCount} />
        ))}
      </Column>
    </CardBubble>
  );
}
