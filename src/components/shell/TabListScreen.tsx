import type { Entity } from '@/domain/query';
import { GUTTER } from '@/theme/metrics';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { ListScreen, type ListScreenProps } from '../screen/ListScreen';
import { TabActions } from './TabActions';

// Created once, so that an update of the list does not render them again.
const TAB_ACTIONS = <TabActions />;
const PERMISSION_BANNER = <NotificationPermissionBanner style={{ marginHorizontal: GUTTER }} />;

/** A tab's first screen: a `ListScreen` with the company, availability, search and the notification warning. */
export function TabListScreen<Item extends Entity>({
  controls,
  ...screenProps
}: Omit<ListScreenProps<Item>, 'isTabRoot' | 'actions'>) {
  return (
    <ListScreen
      {...screenProps}
      isTabRoot
      actions={TAB_ACTIONS}
      controls={
        <>
          {PERMISSION_BANNER}
          {controls}
        </>
      }
    />
  );
}
