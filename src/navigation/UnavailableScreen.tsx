import { Header, Screen, UnavailableState } from "../components/ui";

export function UnavailableScreen() {
  return (
    <Screen header={<Header title="" />}>
      <UnavailableState />
    </Screen>
  );
}
