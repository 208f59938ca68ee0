import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { users } from "@tarang/domain/auth";
import { act, render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmProvider, ToastHost } from "../../../src/components/ui";
import { AccountContext } from "../../../src/features/auth/hooks/account";
import { AccountStorage, AccountStorageContext } from "../../../src/lib/accountStorage";
import { Outbox, OutboxContext } from "../../../src/lib/outbox";
import { createQueryClient, ReadFailureScope } from "../../../src/lib/query";
import { ServicesContext } from "../../../src/services";
import { STUDENT } from "../factories";
import { createMockServices } from "./services/mockServices";

const Stack = createNativeStackNavigator();

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

function createTestQueryClient() {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // An infinite gcTime starts no timer that would outlive the test.
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return queryClient;
}

/**
 * Renders `element` as `user`, inside the app's providers but outside any navigator.
 *
 * - `documents`: `[collection, ...entities]` entries that the database holds.
 * - `callables`: responses by contract name.
 * - `services`: replacements for the mock services.
 */
export async function renderWithProviders(
  element,
  { user = STUDENT, documents = [], callables = {}, services: overrides = {} } = {},
) {
  const services = { ...createMockServices(callables), ...overrides };
  services.database.save(users, user);
  for (const entry of documents) services.database.save(...entry);
  const storage = new AccountStorage(user.id);
  const outbox = new Outbox(storage);
  await outbox.restore();

  render(
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <QueryClientProvider client={createTestQueryClient()}>
          <AccountContext value={{ userId: user.id, role: user.role }}>
            <AccountStorageContext value={storage}>
              <OutboxContext value={outbox}>
                <ConfirmProvider>{element}</ConfirmProvider>
                <ToastHost />
              </OutboxContext>
            </AccountStorageContext>
          </AccountContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </ServicesContext>,
  );
  await act(async () => {});
  return { services, database: services.database, outbox };
}

/**
 * Renders a screen, or any component, as a route with `params`. The other options are those of
 * `renderWithProviders`. `onNavigate` in the result receives `{ name, params }` for each screen
 * that is opened, and `openOtherScreen` covers the route with an empty one.
 */
export async function renderScreen(Component, { params = undefined, ...options } = {}) {
  const onNavigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  const result = await renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      onUnhandledAction={({ type, payload }) =>
        onNavigate({ name: payload?.name ?? type, params: payload?.params })
      }
    >
      <ReadFailureScope>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={Component} initialParams={params} />
          <Stack.Screen name="OtherScreen">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </ReadFailureScope>
    </NavigationContainer>,
    options,
  );
  const openOtherScreen = () => act(() => navigationRef.navigate("OtherScreen"));
  return { ...result, onNavigate, openOtherScreen };
}
