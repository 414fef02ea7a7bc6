import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View, type ViewProps } from 'react-native';

const OpenSheetIdsContext = createContext<string[]>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => undefined);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <BottomSheetModalProvider>
          <View className="flex-1" collapsable={false} aria-hidden={openSheetIds.length > 0}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

/** Registers the calling component as an open sheet while it is mounted, and returns its id. */
export function useOpenSheetId(): string {
  const sheetId = useId();
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);
  return sheetId;
}

/** A sheet's content, which stays mounted during the closing animation but is by then hidden from screen readers. */
export function SheetDialog({ sheetId, ...viewProps }: ViewProps & { sheetId: string }) {
  const isOpen = useContext(OpenSheetIdsContext).includes(sheetId);
  return <View role="dialog" aria-hidden={!isOpen} {...viewProps} />;
}
