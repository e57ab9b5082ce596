import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  hint?: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, hint, trailing }: SectionTitleProps) {
  return (
    <Row>
      <Column gap="none" fill>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
