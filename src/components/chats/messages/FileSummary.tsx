import type { ReactNode } from 'react';
import { isImageType } from '@/domain/files/fileRules';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACE } from '@/theme/metrics';
import { Column, Row } from '../../Flex';
import { IconTile } from '../../Indicators';
import { Text } from '../../Text';

export interface FileFacts {
  name: string;
  byteCount: number;
  contentType: string | null;
}

export function FileSummary({
  name,
  byteCount,
  contentType,
  status,
  trailing,
}: FileFacts & { status?: string; trailing?: ReactNode }) {
  const size = useFormatters().formatFileSize(byteCount);
  return (
    <Row gap={SPACE.md}>
      <IconTile icon={isImageType(contentType) ? 'image-outline' : 'document-text-outline'} size={44} />
      <Column fill gap={2}>
        <Text weight="semibold" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="label">{status ? `${size} · ${status}` : size}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
