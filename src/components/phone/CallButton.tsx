import { View } from 'react-native';
import { triggerHaptic } from '@/lib/haptics';
import { RADIUS, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Column } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { useCallLayout } from './useCallLayout';

interface CallDiscProps {
  /** Ionicons has no hang-up icon, so it is the call icon, turned. */
  icon: IconName | 'hang-up';
  /** Makes the disc solid. */
  fill?: ColorName;
}

export function CallDisc({ icon, fill, size }: CallDiscProps & { size: number }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors[fill ?? 'raised'], borderColor: colors[fill ?? 'hairline'] };
  return (
    <Column
      align="center"
      justify="center"
      style={[surface, { width: size, height: size, borderRadius: RADIUS.pill, borderWidth: 1 }]}
    >
      <View style={icon === 'hang-up' && { transform: [{ rotate: '135deg' }] }}>
        <Icon
          name={icon === 'hang-up' ? 'call' : icon}
          size={Math.round(size * 0.42)}
          color={fill ? 'onAccent' : 'text'}
        />
      </View>
    </Column>
  );
}

interface CallButtonProps extends CallDiscProps, Pick<TouchableProps, 'label' | 'disabled'> {
  /** Shown under the disc. Defaults to `label`. */
  caption?: string;
  /** For the buttons that start and end a call, which are larger. */
  isPrimary?: boolean;
  onPress(): void;
}

export function CallButton({ icon, fill, label, caption = label, isPrimary, disabled, onPress }: CallButtonProps) {
  const { isCompact } = useCallLayout();
  const size = (isCompact ? 48 : 64) + (isPrimary ? 8 : 0);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={{ flex: 1, alignItems: 'center', gap: isCompact ? SPACE.xs : SPACE.sm }}
      onPress={() => {
        triggerHaptic('keyPress');
        onPress();
      }}
    >
      <CallDisc icon={icon} fill={fill} size={size} />
      <Text variant="label" color={fill ? 'text' : 'textSupporting'} align="center" isChrome>
        {caption}
      </Text>
    </Touchable>
  );
}
