import type { ReactNode } from 'react';
import { Column, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a title nearby already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text variant="caption" weight="medium" color="danger" role="alert" aria-live="polite">
      {error}
    </Text>
  );
}

/** The label above a control, and the hint or error under it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {!hideLabel && <Text variant="strong">{label}</Text>}
      {children}
      {!!(error || hint || counter) && (
        <Row align="flex-start">
          <Column fill>
            {error ? (
              <FieldError error={error} />
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </Column>
          {!!counter && (
            <Text variant="caption" color="muted">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}
