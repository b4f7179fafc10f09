import { BottomSheetBackdrop, BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { containerPresets } from '@/shared/theme';

const useBackdropCount = create(() => 0);

/** Dims the screens behind a sheet, and hides them from screen readers. */
export function SheetBackdrop(backdropProps) {
  useEffect(() => {
    useBackdropCount.setState((count) => count + 1);
    return () => useBackdropCount.setState((count) => count - 1);
  }, []);

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
    />
  );
}

/** Draws each Sheet of `children` above them. */
export function SheetProvider({ children }) {
  const isCovered = useBackdropCount((count) => count > 0);

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={containerPresets.fill}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
