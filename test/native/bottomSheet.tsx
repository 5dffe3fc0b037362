import { Portal, PortalProvider } from '@gorhom/portal';

// The library's own mock renders a sheet inline. The real one renders it through this portal.
module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal: ({ children }) => <Portal>{children}</Portal>,
};
