import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Card } from './Card';
import { Column, Row } from './Flex';

const getFadingOpacity = (index: number, count: number) => 1 - index / (count + 1);

function Skeleton(viewProps: ViewProps) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.states.loading')} {...viewProps} />;
}

/** Stands for the rows of a full-width list. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {range(rowCount).map((index) => (
        <Row key={index} gap={SPACE.md} style={[styles.row, { opacity: getFadingOpacity(index, rowCount) }]}>
          <View style={[styles.shape, { width: 44, height: 44 }]} />
          <Column fill gap={SPACE.sm}>
            <View style={[styles.shape, { width: '45%', height: 12 }]} />
            <View style={[styles.shape, { width: '70%', height: 10 }]} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

/** Stands for the cards of a screen or a sheet, which supplies the gutter. */
export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  return (
    <Skeleton style={{ gap: SPACE.md }}>
      {range(cardCount).map((index) => (
        <Card key={index} style={[styles.card, { opacity: getFadingOpacity(index, cardCount) }]}>
          <View style={[styles.shape, { width: '35%', height: 12 }]} />
          <View style={[styles.shape, { width: '85%', height: 10 }]} />
          <View style={[styles.shape, { width: '60%', height: 10 }]} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** Stands for the messages of a thread, which starts at its bottom. */
export function SkeletonBubbles() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.thread}>
      <View style={[styles.bubble, { width: '55%', opacity: 0.4 }]} />
      <View style={[styles.bubble, { width: '45%', opacity: 0.7, alignSelf: 'flex-end' }]} />
      <View style={[styles.bubble, { width: '65%' }]} />
    </Skeleton>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { height: 64, paddingHorizontal: GUTTER },
  card: { gap: SPACE.md, paddingVertical: SPACE.lg },
  thread: { flex: 1, justifyContent: 'flex-end', gap: SPACE.lg, padding: GUTTER },
  bubble: { height: 40, maxWidth: 360, borderRadius: RADIUS.lg, backgroundColor: colors.hairline },
  shape: { borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
}));
