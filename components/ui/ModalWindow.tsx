import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { Modal, type View } from 'react-native';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { useInterruptionLock } from '@/hooks/useInterruptionLock';
import { useServices } from '@/hooks/useServices';

import { useModalRegistration } from './openModals';

interface ModalWindowProps {
  title: string;
  /** The view that gets the screen reader's focus once the modal is shown. */
  titleRef: RefObject<View | null>;
  /** Called for Escape and the back button of Android or the browser. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent native modal over the whole window. It is open while it is mounted. */
export function ModalWindow({ title, titleRef, onClose, children }: ModalWindowProps): ReactNode {
  const { screenReader } = useServices();
  const [isPresented, setIsPresented] = useState(false);
  useModalRegistration();
  useInterruptionLock();
  useBrowserBack(true, onClose);

  // Presenting a frame later lets iOS finish dismissing the modal that this one replaces.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <Modal
      aria-label={title}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onShow={() => titleRef.current && screenReader.focusView(titleRef.current)}
    >
      {children}
    </Modal>
  );
}
