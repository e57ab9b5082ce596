import { Button, Strip } from '@/components/ui';
import { errorMessage } from '@/services/errorMessage';

interface MainActionProps {
  label: string;
  onPress(): void;
  /** The write that the button starts. */
  write?: { isPending: boolean; error: unknown };
}

/** A screen's footer: its button, under the reason that it last failed. */
export function MainAction({ write, ...button }: MainActionProps) {
  return (
    <>
      {!!write?.error && <Strip tone="danger" text={errorMessage(write.error)} />}
      <Button {...button} busy={write?.isPending} />
    </>
  );
}
