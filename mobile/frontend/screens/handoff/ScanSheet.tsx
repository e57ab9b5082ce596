import { codeFromQr } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Strip } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { haptics } from '@/services/haptics';

export function ScanSheet({ onCode, onClose }: { onCode(code: string): void; onClose(): void }) {
  const { t } = useTranslation('handoff');
  const { QrScanner } = useDevice();
  const [foreign, setForeign] = useState(false);

  function read(text: string) {
    const code = codeFromQr(text);
    if (!code) return setForeign(true);
    haptics.tap();
    onCode(code);
    onClose();
  }

  return (
    <Sheet visible title={t('proof.scanTitle')} subtitle={t('proof.scanHint')} onClose={onClose}>
      {foreign && <Strip tone="danger" text={t('proof.notOurs')} />}
      <QrScanner onScan={read} />
    </Sheet>
  );
}
