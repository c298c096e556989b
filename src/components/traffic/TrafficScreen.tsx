import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/session/sessionStore';
import { GUTTER } from '@/theme/metrics';
import { useTraffic, useTrafficDepartments } from '@/traffic/useTraffic';
import { ChipGroup } from '../Chips';
import { ScrollScreen } from '../screen/ScrollScreen';
import { SkeletonCards } from '../Skeletons';
import { LoadStateView } from '../States';
import { LiveVisitorsCard } from './LiveVisitorsCard';
import { PeriodReport } from './PeriodReport';

/** No department has an empty id. */
const WHOLE_SITE = '';

export function TrafficScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const departments = useTrafficDepartments();
  const [scope, setScope] = useState(WHOLE_SITE);
  const departmentId = departments.find(({ id }) => id === scope)?.id ?? null;
  const { snapshots, live, now, today } = useTraffic(departmentId);

  return (
    <ScrollScreen
      title={t('traffic.title')}
      subtitle={t('traffic.subtitle', { company: company.name, timeZone: company.timeZone.replaceAll('_', ' ') })}
    >
      {departments.length > 0 && (
        <ChipGroup
          label={t('traffic.scope.label')}
          options={[
            { value: WHOLE_SITE, label: t('traffic.scope.wholeSite') },
            ...departments.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={departmentId ?? WHOLE_SITE}
          onChange={setScope}
          style={{ marginHorizontal: -GUTTER }}
        />
      )}
      {live ? (
        <>
          <LiveVisitorsCard live={live} now={now} />
          <PeriodReport snapshots={snapshots.items} today={today} />
        </>
      ) : (
        <LoadStateView
          state={snapshots}
          skeleton={<SkeletonCards />}
          empty={{
            icon: 'bar-chart-outline',
            title: t('traffic.empty.title'),
            message: t(departmentId ? 'traffic.empty.department' : 'traffic.empty.wholeSite'),
          }}
        />
      )}
    </ScrollScreen>
  );
}
