import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { goBack, usePreviousTitle } from '@/navigation/goBack';
import { useCompany } from '@/session/sessionStore';
import { GUTTER, SPACE } from '@/theme/metrics';
import { FADE_IN } from '@/theme/motion';
import { defineStyles } from '@/theme/theme';
import { BrandMark } from '../BrandMark';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** True inside the detail pane of a split view, where there is nothing to go back to. */
export const DetailPaneContext = createContext(false);

export function BackButton({ hasText = true }: { hasText?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const previousTitle = usePreviousTitle();
  if (use(DetailPaneContext)) return null;
  return (
    <Touchable label={t('common.actions.back')} onPress={goBack} style={styles.back}>
      <Icon name="chevron-back" size={24} color="accent" />
      {hasText && (
        <Text variant="rowTitle" color="accentText" isChrome numberOfLines={1}>
          {previousTitle ?? t('common.actions.back')}
        </Text>
      )}
    </Touchable>
  );
}

function CompanyBrand({ hasText }: { hasText: boolean }) {
  const styles = useStyles();
  const { name } = useCompany();
  return (
    <Row gap={SPACE.sm} style={[styles.brand, hasText && styles.namedBrand]}>
      <BrandMark size={20} />
      {hasText && (
        <Text variant="label" isChrome fill numberOfLines={2}>
          {name}
        </Text>
      )}
    </Row>
  );
}

export interface TopBarProps {
  title: string;
  /** A tab's first screen shows the company. Every other screen shows Back. */
  isTabRoot?: boolean;
  actions?: ReactNode;
}

/** The 48-point bar. It takes over the title once the large one has scrolled away. */
export function TopBar({ title, isTabRoot, actions, isCollapsed }: TopBarProps & { isCollapsed: boolean }) {
  const styles = useStyles();
  return (
    <Row style={[styles.bar, isCollapsed && styles.collapsed]}>
      <Row fill>
        {isTabRoot ? <CompanyBrand hasText={!isCollapsed} /> : <BackButton hasText={!isCollapsed} />}
        {isCollapsed && (
          <Animated.View aria-hidden entering={FADE_IN} style={styles.title}>
            <Text variant="subheading" isChrome numberOfLines={1}>
              {title}
            </Text>
          </Animated.View>
        )}
      </Row>
      {actions}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    height: 48,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    gap: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  collapsed: { borderBottomColor: colors.hairline },
  brand: { paddingLeft: GUTTER - SPACE.sm, paddingRight: SPACE.sm },
  namedBrand: { flex: 1, paddingRight: 0 },
  back: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}));
