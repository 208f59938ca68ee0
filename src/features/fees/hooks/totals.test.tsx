import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import { Text } from "../../../components/ui";
import { useFeeTotals } from "./totals";

const Tab = createBottomTabNavigator();

function TotalsTab() {
  return <Text>{useFeeTotals().data?.collectedMinor}</Text>;
}

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Totals" component={TotalsTab} />
      <Tab.Screen name="Other">{() => null}</Tab.Screen>
    </Tab.Navigator>
  );
}

afterEach(() => jest.useRealTimers());

test("stale totals are read again when their tab is shown", async () => {
  jest.useFakeTimers();
  const getFeeTotals = jest.fn(() => ({ collectedMinor: 100 }));
  await renderScreen(Tabs, { user: TEACHER, callables: { getFeeTotals } });
  await screen.findByText("100");
  fireEvent.press(screen.getByText("Other"));
  getFeeTotals.mockReturnValue({ collectedMinor: 200 });
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  fireEvent.press(screen.getByText("Totals"));

  expect(await screen.findByText("200")).toBeOnTheScreen();
});
