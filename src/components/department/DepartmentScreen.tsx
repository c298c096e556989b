import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/session/sessionStore';
import { useOwnDepartments } from '@/session/useOwnDepartments';
import { GUTTER } from '@/theme/metrics';
import { ChipGroup } from '../Chips';
import { Column } from '../Flex';
import { ScrollScreen } from '../screen/ScrollScreen';
import { StateMessage } from '../States';
import { CallBacksSection, MembersSection, UntouchedLeadsSection, WaitingChatsSection } from './departmentSections';

const FULL_WIDTH = { marginHorizontal: -GUTTER };

export function DepartmentScreen() {
  const { t } = useTranslation();
  const { role, departmentIds } = useAccess();
  const departments = useOwnDepartments();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const departmentId = departmentIds.find((id) => id === selectedId) ?? departmentIds[0];

  if (role !== 'manager' || departmentId === undefined) {
    const reason = role === 'manager' ? 'noDepartment' : 'notManager';
    return (
      <ScrollScreen title={t('department.title')}>
        <StateMessage
          icon="business-outline"
          title={t(`department.${reason}.title`)}
          message={t(`department.${reason}.message`)}
        />
      </ScrollScreen>
    );
  }

  const departmentName = departments.find(({ id }) => id === departmentId)?.name ?? null;
  return (
    <ScrollScreen title={t('department.title')} subtitle={departmentName}>
      {departments.length > 1 && (
        <ChipGroup
          label={t('department.title')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          value={departmentId}
          onChange={setSelectedId}
          style={FULL_WIDTH}
        />
      )}
      <Column key={departmentId} style={FULL_WIDTH}>
        <WaitingChatsSection departmentId={departmentId} />
        <CallBacksSection departmentId={departmentId} />
        <UntouchedLeadsSection departmentId={departmentId} />
        <MembersSection departmentId={departmentId} />
      </Column>
    </ScrollScreen>
  );
}
