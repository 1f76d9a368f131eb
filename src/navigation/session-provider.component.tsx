import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createQueryClient } from '../config/query-client';
import { getDriverQuery } from '../core/session/account';
import type { DriverSession } from '../core/session/driver-session';
import { driverCollection } from '../domain/driver';
import { ConfirmProvider } from '../shared/components/feedback/confirm-dialog.component';
import { EmptyState } from '../shared/components/feedback/empty-state.component';
import { hideToast } from '../shared/components/feedback/toast.component';
import { Screen } from '../shared/components/layout/screen.component';
import { Button } from '../shared/components/ui/button.component';
import { useServices } from '../shared/context/services.context';
import { SessionContext, useSession } from '../shared/context/session.context';
import { useForegroundEffect } from '../shared/hooks/use-foreground-effect.hook';
import { useListener } from '../shared/hooks/use-listener.hook';
import { useRecordSelection } from '../shared/hooks/use-records.hook';

/** Scopes the query cache, dialogs and toasts to one session, so the next driver inherits none of them. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: DriverSession }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useForegroundEffect(() => session.resumeSync());
  useEffect(() => hideToast, []);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <ConfirmProvider>
          <DriverRecordGuard>{children}</DriverRecordGuard>
        </ConfirmProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Sign-in stores the driver's record, so it is missing only if it was unreadable. */
function DriverRecordGuard({ children }: PropsWithChildren): ReactNode {
  const { sessions } = useServices();
  useListener(getDriverQuery(useSession().driverId));
  const hasDriverRecord = useRecordSelection(
    driverCollection,
    drivers => drivers.length > 0,
  );
  if (hasDriverRecord) {
    return children;
  }
  return (
    <Screen>
      <EmptyState
        icon="cloud-download-outline"
        title="Loading your account"
        message="This needs signal. Your saved work is safe on this phone."
      >
        <Button
          label="Sign out"
          variant="text"
          onPress={() => void sessions.signOut()}
        />
      </EmptyState>
    </Screen>
  );
}
