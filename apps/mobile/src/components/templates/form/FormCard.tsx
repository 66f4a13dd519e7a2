import type { ReactNode } from 'react';
import { Card, Stack, Text } from '../../common';

export function FormCard({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card>
      <Stack gap="md">
        {!!title && (
          <Text variant="cardTitle" role="heading" aria-level={3}>
            {title}
          </Text>
        )}
        {children}
      </Stack>
    </Card>
  );
}
