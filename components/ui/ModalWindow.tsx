import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { Modal, Platform, type View } from 'react-native';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { useInterruptionLock } from '@/hooks/useInterruptionLock';
import { useServices } from '@/hooks/useServices';

import { useModalRegistration } from './openModals';

/** Tells the enclosing modal whether a nested one covers it. */
const SetIsCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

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
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = useContext(SetIsCoveredContext);
  useModalRegistration();
  useInterruptionLock();
  useBrowserBack(true, onClose);

  // Presenting a frame later lets iOS finish dismissing the modal that this one replaces.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      aria-label={title}
      // react-native-web removes a covered modal's role but keeps aria-modal, which is invalid.
      aria-hidden={Platform.OS === 'web' && isCovered}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onShow={() => titleRef.current && screenReader.focusView(titleRef.current)}
    >
      <SetIsCoveredContext value={setIsCovered}>{children}</SetIsCoveredContext>
    </Modal>
  );
}
