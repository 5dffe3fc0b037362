import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Shows each `ModalSheet` above `children`, which screen readers skip while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
