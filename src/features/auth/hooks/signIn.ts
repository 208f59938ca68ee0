import {
  completeSignUpContract,
  getSignUpStatusContract,
  requestCodeContract,
  verifyCodeContract,
} from "@tarang/domain/auth";
import type { Role } from "@tarang/domain/common";
import { useRef } from "react";
import { getLanguage } from "../../../i18n";
import { useAction, useCallableQuery } from "../../../lib/query";
import { useServices } from "../../../services";

export function useRequestCode() {
  const { callFunction } = useServices();
  return useAction(
    (contact: string) => callFunction(requestCodeContract, { contact, language: getLanguage() }),
    { isErrorShownInline: true },
  );
}

export function useSignInWithCode(contact: string) {
  const { auth, callFunction } = useServices();
  // A code works once, so its token is kept for a retry if the connection drops after verifying.
  const verified = useRef<{ code: string; token: string }>(null);
  return useAction(
    async (code: string) => {
      if (verified.current?.code !== code) {
        verified.current = { code, ...(await callFunction(verifyCodeContract, { contact, code })) };
      }
      await auth.signInWithToken(verified.current.token);
    },
    { isErrorShownInline: true },
  );
}

export function useSignUpStatus() {
  return useCallableQuery(getSignUpStatusContract, {});
}

export function useCompleteSignUp() {
  const { auth, callFunction } = useServices();
  return useAction(async (profile: { role: Role; name: string }) => {
    await callFunction(completeSignUpContract, { ...profile, language: getLanguage() });
    await auth.refreshIdentity();
  });
}

export function useCancelSignUp() {
  const { auth } = useServices();
  return useAction(() => auth.signOut());
}
