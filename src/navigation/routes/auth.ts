import type { ScreenDefinition } from "../ScreenRegistry";

export type AuthParamList = {
  SignIn: undefined;
  VerifyCode: { contact: string };
  SignUp: undefined;
};

type ScreenLoaders = Partial<Record<keyof AuthParamList, ScreenDefinition["getComponent"]>>;

export const signInScreens = {
  SignIn: () => require("../../features/auth/screens/SignInScreen").SignInScreen,
  VerifyCode: () => require("../../features/auth/screens/VerifyCodeScreen").VerifyCodeScreen,
} satisfies ScreenLoaders;

export const signUpScreens = {
  SignUp: () => require("../../features/auth/screens/SignUpScreen").SignUpScreen,
} satisfies ScreenLoaders;
