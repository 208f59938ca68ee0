import { targetSchema } from "@tarang/domain/common";
import { signInScreens, signUpScreens } from "./routes/auth";
import { screens } from "./screens";
import { TABS_BY_ROLE } from "./tabs";

const loaders = [
  ...Object.entries({ ...signInScreens, ...signUpScreens }),
  ...Object.entries(screens).map(([name, { getComponent }]) => [name, getComponent]),
  ...Object.entries(TABS_BY_ROLE).flatMap(([role, tabs]) =>
    tabs.map(({ name, getComponent }) => [`${role} ${name}`, getComponent]),
  ),
];

test.each(loaders)("the route %s loads a component", (_name, getComponent) => {
  expect(getComponent()).toBeInstanceOf(Function);
});

test("every notification target is a route", () => {
  const targetNames = targetSchema.options.map((option) => option.shape.name.value);

  expect(Object.keys(screens)).toEqual(expect.arrayContaining(targetNames));
});
