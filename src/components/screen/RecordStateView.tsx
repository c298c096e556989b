import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/navigation/goBack';
import type { LoadState } from '@/sync/liveData';
import { SkeletonCards } from '../Skeletons';
import { LoadStateView, type StateMessageProps } from '../States';
import { DetailPaneContext } from './TopBar';

interface RecordStateViewProps {
  state: LoadState;
  missing: StateMessageProps;
  forbidden?: StateMessageProps;
}

/** Stands where a screen's record would be. A missing or forbidden one offers the way back, unless its list is beside it. */
export function RecordStateView({ state, missing, forbidden }: RecordStateViewProps) {
  const { t } = useTranslation();
  const action = use(DetailPaneContext) ? undefined : { label: t('common.actions.goBack'), onPress: goBack };
  return (
    <LoadStateView
      state={state}
      skeleton={<SkeletonCards />}
      empty={{ action, ...missing }}
      forbidden={forbidden && { action, ...forbidden }}
    />
  );
}
