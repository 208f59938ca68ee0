import { StackActions, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { Role } from "@tarang/domain/common";
import { useEffect, type ReactNode } from "react";
import { pendingTargetStore } from "../lib/pendingTarget";
import { ReadFailureScope } from "../lib/query";
import { useStore } from "../lib/store";
import { NavigationRoot } from "./NavigationRoot";
import { RoleTabs } from "./RoleTabs";
import { screens } from "./screens";
import { UnavailableScreen } from "./UnavailableScreen";

const Stack = createNativeStackNavigator();

function PendingTargetOpener() {
  const navigation = useNavigation();
  const target = useStore(pendingTargetStore);
  useEffect(() => {
    if (!target) return;
    pendingTargetStore.set(null);
    navigation.dispatch(StackActions.push(target.name, target.params));
  }, [target, navigation]);
  return null;
}

/** The role's tabs, with every other screen above them. `children` mount after the first screen. */
export function RoleNavigator({ role, children }: { role: Role; children: ReactNode }) {
  return (
    <NavigationRoot
      afterReady={
        <>
          <PendingTargetOpener />
          {children}
        </>
      }
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children: screen }) => <ReadFailureScope>{screen}</ReadFailureScope>}
      >
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {Object.entries(screens).map(([name, { roles, getComponent, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            options={options}
            // A link can name another role's screen.
            getComponent={roles.includes(role) ? getComponent : () => UnavailableScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
