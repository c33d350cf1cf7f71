import type { PropsWithChildren, ReactElement } from 'react';
import { Column, Text } from '../../../components';

export function Labelled({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}
