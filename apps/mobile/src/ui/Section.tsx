import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Column gap="md" style={{ marginTop: spacing.sm }}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
