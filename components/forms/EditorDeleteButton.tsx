import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ExitGuard } from '@/hooks/useExitGuard';

import type { DeleteCallbacks } from './DeleteDialog';

interface EditorDeleteButtonProps {
  label: string;
  exitGuard: ExitGuard;
  renderDialog: (callbacks: DeleteCallbacks) => ReactNode;
}

/** The last control of an editor. It opens a dialog, and closes the editor after a deletion. */
export function EditorDeleteButton({
  label,
  exitGuard,
  renderDialog,
}: EditorDeleteButtonProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeEditor(): void {
    setIsDialogOpen(false);
    exitGuard.exitWithoutConfirmation();
  }

  return (
    <>
      <Button
        label={label}
        variant="plainDestructive"
        icon={Trash}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen &&
        renderDialog({ onDeleted: closeEditor, onCancel: () => setIsDialogOpen(false) })}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: 'auto' },
});
