import { Button, FailureStrip } from '@/components/ui';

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
      <FailureStrip error={write?.error} />
      <Button {...button} busy={write?.isPending} />
    </>
  );
}
