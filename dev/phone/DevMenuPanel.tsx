import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { Sheet } from "../../src/components/ui";
import { useServices } from "../../src/services";
import { DevPanel } from "../panel/DevPanel";

/** Opens from Expo's developer menu, so that it never covers the app's controls. */
export function DevMenuPanel({ providersUrl }: { providersUrl: string }) {
  const { auth } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  useEffect(() => {
    void registerDevMenuItems([
      { name: "Tarang dev panel", callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, []);
  return (
    <Sheet isOpen={isOpen} title="Dev panel" onClose={close}>
      <DevPanel auth={auth} providersUrl={providersUrl} onSignedIn={close} />
    </Sheet>
  );
}
