import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';

export function StepButtons({ onBack, ...next }: ButtonProps & { onBack(): void }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button variant="outline" label={t('back')} onPress={onBack} />
      <Column fill>
        <Button {...next} />
      </Column>
    </Row>
  );
}
