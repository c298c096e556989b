import type { ReactNode } from 'react';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { Column } from '../Flex';

/** Centers content at a readable width in a wide window. `inset` is the side padding that its parent already has. */
export function ContentColumn({ children, fill, inset = 0 }: { children: ReactNode; fill?: boolean; inset?: number }) {
  return (
    <Column fill={fill} style={{ width: '100%', maxWidth: MAX_CONTENT_WIDTH - 2 * inset, alignSelf: 'center' }}>
      {children}
    </Column>
  );
}
