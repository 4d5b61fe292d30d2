import { useState, type ComponentProps } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

/** A sheet that asks before closing on something `unsaved`. */
export function FormSheet({
  unsaved,
  onClose,
  children,
  ...sheet
}: ComponentProps<typeof Sheet> & { unsaved: boolean }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet {...sheet} onClose={unsaved ? () => setAsking(true) : onClose}>
      {children}
      {isAsking && <DiscardDialog onDiscard={onClose} onStay={() => setAsking(false)} />}
    </Sheet>
  );
}
