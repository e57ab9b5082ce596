import { useState } from 'react';
import { TextField } from '@/components/forms';
import { Button, Column, Strip } from '@/components/ui';
import type { QrScannerProps } from '@/services/device';

export function QrScanner({ onScan }: QrScannerProps) {
  const [text, setText] = useState('');
  return (
    <Column>
      <Strip
        icon="camera"
        tone="neutral"
        text="A phone shows its camera here. Type what the QR code holds."
      />
      <TextField label="Scanned text" value={text} onChangeText={setText} />
      <Button label="Simulate scan" disabled={!text} onPress={() => onScan(text)} />
    </Column>
  );
}
