import { View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** A day mark or a system line: centered text between two hairlines. */
export function ThreadLine({ text, icon }: { text: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <Row gap={SPACE.sm} style={styles.line}>
      <View style={styles.hairline} />
      <Row gap={6} style={styles.shrink}>
        {icon && <Icon name={icon} size={13} />}
        <Text variant="label" align="center" style={styles.shrink}>
          {text}
        </Text>
      </Row>
      <View style={styles.hairline} />
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  line: { paddingVertical: SPACE.xs },
  hairline: { flexGrow: 1, minWidth: SPACE.md, height: 1, backgroundColor: colors.hairline },
  shrink: { flexShrink: 1 },
}));
