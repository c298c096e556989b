import type { Entity } from '@/domain/query';
import { GUTTER } from '@/theme/metrics';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { ListScreen, type ListScreenProps } from '../screen/ListScreen';
import { TabActions } from './TabActions';

/** A tab's first screen: a `ListScreen` with the company, availability, search and the notification warning. */
export function TabListScreen<Item extends Entity>({
  controls,
  ...screenProps
}: Omit<ListScreenProps<Item>, 'isTabRoot' | 'actions'>) {
  return (
    <ListScreen
      {...screenProps}
      isTabRoot
      actions={<TabActions />}
      controls={
        <>
          <NotificationPermissionBanner style={{ marginHorizontal: GUTTER }} />
          {controls}
        </>
      }
    />
  );
}
