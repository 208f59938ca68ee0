import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { useSignedOutNotificationCleanup } from "../features/notifications";
import { createQueryClient } from "../lib/query";
import { AuthNavigator } from "../navigation/AuthNavigator";
import { RoleNavigator } from "../navigation/RoleNavigator";
import { AccountScope } from "./AccountScope";
import { BackgroundTasks } from "./BackgroundTasks";
import { useIdentity } from "./useIdentity";

function SignedOutApp({ isSigningUp }: { isSigningUp: boolean }) {
  useSignedOutNotificationCleanup();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <AuthNavigator isSigningUp={isSigningUp} />
    </QueryClientProvider>
  );
}

export function AccountGate() {
  const identity = useIdentity();
  if (identity === undefined) return null;
  if (!identity?.role)
    return <SignedOutApp key={identity?.userId} isSigningUp={identity !== null} />;
  const { userId, role } = identity;
  return (
    <AccountScope key={userId} userId={userId} role={role}>
      <RoleNavigator role={role}>
        <BackgroundTasks role={role} />
      </RoleNavigator>
    </AccountScope>
  );
}
