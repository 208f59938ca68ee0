import { useQuery } from "@tanstack/react-query";
import { useAction } from "../../../lib/query";
import { useServices } from "../../../services";

const PERMISSION_SOURCE = { name: "notificationPermission" };

/** Read again on each return to the app, as the user may have been in the phone's settings. */
export function useNotificationPermission() {
  const { notificationCenter } = useServices();
  return useQuery({
    queryKey: [PERMISSION_SOURCE.name],
    queryFn: () => notificationCenter.getPermission(),
    staleTime: 0,
    networkMode: "always",
    meta: { isTransient: true },
  }).data;
}

export function useRequestNotificationPermission() {
  const { notificationCenter } = useServices();
  return useAction(() => notificationCenter.requestPermission(), {
    invalidates: [PERMISSION_SOURCE],
  });
}
