import type { ReactNode } from 'react';
import { Button, type Action } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, action, children, testID }: SectionProps) {
  return (
    <Stack gap="sm" testID={testID}>
      <Row justify="space-between" wrap>
        <Text variant="section" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action && <Button {...action} variant="text" size="min" />}
      </Row>
      {children}
    </Stack>
  );
}
