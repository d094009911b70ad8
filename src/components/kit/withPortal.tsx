import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { DirtyReporterContext } from './sheet-context';

/**
 * Renders a sheet component above the navigator. The entire component is moved, with its state,
 * because a portal updates one render late and that would displace the caret of a controlled input.
 */
export function withPortal<Props extends object>(SheetComponent: ComponentType<Props>) {
  return function SheetPortal(props: Props) {
    const [isDirty, setIsDirty] = useState(false);
    useDiscardGuard(isDirty);
    // A link or an expired session can push a screen while a sheet is open.
    if (!useIsFocused()) return null;
    return (
      <Portal>
        <DirtyReporterContext value={setIsDirty}>
          <SheetComponent {...props} />
        </DirtyReporterContext>
      </Portal>
    );
  };
}
