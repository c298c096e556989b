import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/lib/toast';
import { discardEdit, resendEdit } from '@/sync/editQueue';
import type { QueuedEdit } from '@/sync/queuedEdit';
import { SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Divider } from '../Card';
import { Column, Row } from '../Flex';
import { Text } from '../Text';

/** One field of a refused edit, as display text. `currentValue` is omitted when the server has no such document. */
export interface FieldComparison {
  label: string;
  ownValue: string;
  currentValue?: string;
}

function ComparedValue({ label, value }: { label: string | null; value: string }) {
  const { t } = useTranslation();
  return (
    <Column fill>
      {label ? <Text variant="caption">{label}</Text> : null}
      <Text selectable color={value ? 'text' : 'textFaint'}>
        {value || t('common.sync.emptyValue')}
      </Text>
    </Column>
  );
}

/** Shows a refused edit with both values. `canResend` says whether the rules would accept it now. */
export function ConflictCard({
  edit,
  fields,
  canResend,
}: {
  edit: QueuedEdit;
  fields: FieldComparison[];
  canResend: boolean;
}) {
  const { t } = useTranslation();
  if (!edit.conflict) return null;
  return (
    <Banner
      icon="alert-circle"
      color="negative"
      title={t('common.sync.conflictTitle')}
      message={t(`common.sync.reasons.${edit.conflict.reason}`)}
    >
      {fields.map(({ label, ownValue, currentValue }) => (
        <Column key={label} gap={SPACE.xs}>
          <Divider />
          <Text variant="label">{label}</Text>
          <Row gap={SPACE.md} align="flex-start">
            <ComparedValue label={currentValue === undefined ? null : t('common.sync.mine')} value={ownValue} />
            {currentValue !== undefined && <ComparedValue label={t('common.sync.current')} value={currentValue} />}
          </Row>
        </Column>
      ))}
      <Row gap={SPACE.sm} style={{ flexWrap: 'wrap', paddingVertical: SPACE.xs }}>
        <Button
          variant="outlined"
          label={t('common.actions.discard')}
          style={{ flexGrow: 1 }}
          onPress={() => discardEdit(edit).catch(showErrorToast)}
        />
        {canResend && (
          <Button
            label={t('common.sync.keepMine')}
            style={{ flexGrow: 1 }}
            onPress={() => resendEdit(edit).catch(showErrorToast)}
          />
        )}
      </Row>
    </Banner>
  );
}
