import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../../tests/support/app/actions";
import { renderScreen } from "../../tests/support/app/renderScreen";
import { Button, Text } from "../components/ui";
import { useLeaveWithToast } from "./navigation";

const Stack = createNativeStackNavigator();
const OtherScreen = () => <Text>Other screen</Text>;

test("leaveWithToast keeps a screen that was opened during the request", async () => {
  const onOpen = jest.fn();
  function FormScreen({ navigation }) {
    const leaveWithToast = useLeaveWithToast();
    function openOtherScreen() {
      onOpen(leaveWithToast);
      navigation.navigate("Other");
    }
    return <Button label="Open" onPress={openOtherScreen} />;
  }
  await renderScreen(() => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Form" component={FormScreen} />
      <Stack.Screen name="Other" component={OtherScreen} />
    </Stack.Navigator>
  ));
  await pressButton("Open");
  const [leaveWithToast] = onOpen.mock.lastCall;

  await act(async () => leaveWithToast("Saved"));

  expect(screen.getByText("Other screen")).toBeOnTheScreen();
});
