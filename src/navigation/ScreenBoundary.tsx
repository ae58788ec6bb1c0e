import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { LoadingView } from '../components/ui/LoadingView';
import { MessageView } from '../components/ui/MessageView';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useRootNavigation } from '../hooks/useRootNavigation';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      {navigation.canGoBack() && <ScreenHeader title="" />}
      <MessageView
        icon="alert-circle-outline"
        title="This screen stopped working"
        message="Your saved results are safe, and the other tools still work."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Confines a crash, a lazy load and any open sheet to the screen that they belong to. */
export function ScreenBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <BottomSheetModalProvider>
        <Suspense fallback={<LoadingView />}>{children}</Suspense>
      </BottomSheetModalProvider>
    </ErrorBoundary>
  );
}
