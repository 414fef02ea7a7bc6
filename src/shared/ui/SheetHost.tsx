import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View className="flex-1" collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}
