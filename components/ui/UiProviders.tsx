import type { ReactElement } from 'react';

import { ThemeProvider, type ThemeProviderProps } from '../../lib/theme/ThemeProvider';

import { ConfirmProvider } from './ConfirmDialog';
import { ToastHost, ToastProvider } from './ToastHost';

/** Mount inside the gesture-handler, safe-area and keyboard providers. */
export function UiProviders({ children, ...themeProps }: ThemeProviderProps): ReactElement {
  return (
    <ThemeProvider {...themeProps}>
      <ToastProvider>
        <ConfirmProvider>
          {children}
          <ToastHost />
        </ConfirmProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
