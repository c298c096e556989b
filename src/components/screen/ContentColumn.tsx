import type { ReactNode } from 'react';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { Column } from '../Flex';

/** Centers content at a readable width in a wide window. */
export function ContentColumn({ children, fill }: { children: ReactNode; fill?: boolean }) {
  return (
    <Column fill={fill} style={{ width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }}>
      {children}
    </Column>
  );
}
