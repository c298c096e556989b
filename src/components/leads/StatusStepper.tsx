import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lead, LeadStatus } from '@/domain/leads/lead';
import { isClosedStatus } from '@/domain/leads/workflow';
import { RADIUS, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { defineStyles, useTheme } from '@/theme/theme';
import { Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { showMenuSheet } from '../overlays/menuSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { listStatusItems } from './leadMenus';

const STEPS = ['new', 'contacted', 'qualified', 'closed'] as const;
const MARKER_SIZE = 24;

type StepState = 'done' | 'current' | 'next' | 'upcoming' | 'won' | 'lost';

const STEP_STYLES: Record<StepState, { color: ColorName; textColor: ColorName; icon?: IconName; isFilled?: boolean }> =
  {
    done: { color: 'accent', textColor: 'textSupporting', icon: 'checkmark', isFilled: true },
    current: { color: 'accent', textColor: 'accentText' },
    next: { color: 'accent', textColor: 'textSupporting', icon: 'arrow-forward' },
    upcoming: { color: 'rim', textColor: 'textFaint' },
    won: { color: 'positive', textColor: 'positive', icon: 'trophy', isFilled: true },
    lost: { color: 'textSupporting', textColor: 'text', icon: 'close', isFilled: true },
  };

function getStepState(stepOffset: number, status: LeadStatus, isEditable: boolean): StepState {
  if (stepOffset < 0) return 'done';
  if (stepOffset === 0) return isClosedStatus(status) ? status : 'current';
  return stepOffset === 1 && isEditable ? 'next' : 'upcoming';
}

function StepMarker({ state }: { state: StepState }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, icon, isFilled } = STEP_STYLES[state];
  return (
    <View
      style={[
        styles.marker,
        { borderColor: colors[color] },
        isFilled && { backgroundColor: colors[color] },
        state === 'current' && { borderWidth: 2 },
        state === 'next' && { borderStyle: 'dashed' },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={isFilled ? 'onAccent' : color} />}
      {state === 'current' && <View style={styles.dot} />}
    </View>
  );
}

/** Shows the lead's progress. While `isEditable`, the next step is the button that moves the status. */
export function StatusStepper({ lead, isEditable }: { lead: Lead; isEditable: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(isClosedStatus(lead.status) ? 'closed' : lead.status);
  const statusItems = listStatusItems(lead);
  const nextAction =
    statusItems.length > 1
      ? { title: t('leads.markAs.closed'), onPress: () => showMenuSheet(t('leads.detail.outcomeTitle'), statusItems) }
      : statusItems[0];

  return (
    <Row
      role="group"
      aria-label={`${t('leads.fields.status')}, ${t(`leads.statuses.${lead.status}`)}`}
      align="flex-start"
      style={styles.stepper}
    >
      {STEPS.map((step, index) => {
        const state = getStepState(index - currentIndex, lead.status, isEditable);
        const isCurrent = index === currentIndex;
        const content = (
          <>
            <Row>
              <View style={[styles.line, index <= currentIndex && styles.passed, index === 0 && styles.hidden]} />
              <StepMarker state={state} />
              <View style={[styles.line, index < currentIndex && styles.passed, step === 'closed' && styles.hidden]} />
            </Row>
            <Text
              variant="label"
              align="center"
              isChrome
              weight={isCurrent ? 'semibold' : 'medium'}
              color={STEP_STYLES[state].textColor}
            >
              {t(`leads.statuses.${isCurrent ? lead.status : step}`)}
            </Text>
          </>
        );
        return state === 'next' && nextAction ? (
          <Touchable key={step} label={nextAction.title} style={styles.step} onPress={nextAction.onPress}>
            {content}
          </Touchable>
        ) : (
          <View key={step} aria-hidden={!isCurrent} style={styles.step}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  stepper: { marginHorizontal: -SPACE.md },
  step: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.xs },
  line: { flex: 1, height: 2, backgroundColor: colors.hairline },
  passed: { backgroundColor: colors.accent },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
