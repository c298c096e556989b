import { useTranslation } from 'react-i18next';
import { moveChat } from '@/chats/chatCommands';
import type { ChatDetails } from '@/domain/chats/chat';
import type { Department } from '@/domain/directory/department';
import { queryDepartments } from '@/domain/directory/queries';
import { showErrorToast, showToast } from '@/lib/toast';
import { useLiveList } from '@/sync/useLiveList';
import { CardRow } from '../Card';
import { IconTile } from '../Indicators';
import { closeSheet } from '../overlays/sheet';
import { SheetList } from '../overlays/SheetList';

export function DepartmentPicker({ chat }: { chat: ChatDetails }) {
  const { t } = useTranslation();
  const departments = useLiveList(queryDepartments({}));

  function pickDepartment({ id, name }: Department): void {
    closeSheet();
    moveChat(chat.id, id).then(() => showToast(t('chats.passedTo', { name })), showErrorToast);
  }

  return (
    <SheetList
      list={{ ...departments, items: departments.items.filter(({ id }) => id !== chat.departmentId) }}
      empty={{
        icon: 'business-outline',
        title: t('chats.noDepartment.title'),
        message: t('chats.noDepartment.message'),
      }}
      renderRow={(department) => (
        <CardRow
          key={department.id}
          title={department.name}
          leading={<IconTile icon="business-outline" />}
          onPress={() => pickDepartment(department)}
        />
      )}
    />
  );
}
