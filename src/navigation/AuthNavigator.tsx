import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { NavigationRoot } from "./NavigationRoot";
import { signInScreens, signUpScreens } from "./routes/auth";

const Stack = createNativeStackNavigator();

export function AuthNavigator({ isSigningUp }: { isSigningUp: boolean }) {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(isSigningUp ? signUpScreens : signInScreens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
