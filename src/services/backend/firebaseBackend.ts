import type { Role } from "@tarang/domain/common";
import { onIdTokenChanged, signInWithCustomToken, signOut, type Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import { httpsCallable, type Functions } from "firebase/functions";
import SuperJSON, { type SuperJSONResult } from "superjson";
import { reportError } from "../../lib/reportError";
import type { AuthService, Backend, CallFunction } from "./Backend";
import { sendRequest } from "./firebaseErrors";
import { createFirestoreDatabase } from "./firestoreDatabase";

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

function createAuthService(auth: Auth): AuthService {
  return {
    async signInWithToken(customToken) {
      await sendRequest(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => signOut(auth),
    async refreshIdentity() {
      await sendRequest(async () => auth.currentUser?.getIdToken(true));
    },
    watchIdentity: (onIdentity) =>
      onIdTokenChanged(auth, (user) => {
        if (user === null) return onIdentity(null);
        // Offline, an expired token cannot be read; the stored identity then stays in force.
        user.getIdTokenResult().then(({ claims }) => {
          if (auth.currentUser?.uid !== user.uid) return;
          onIdentity({ userId: user.uid, role: (claims.role as Role | undefined) ?? null });
        }, reportError);
      }),
  };
}

/** SuperJSON keeps dates and `undefined`, which the callable protocol loses. */
function createCallFunction(functions: Functions): CallFunction {
  return (contract, input) =>
    sendRequest(async () => {
      const call = httpsCallable<SuperJSONResult, SuperJSONResult>(functions, contract.name);
      const { data } = await call(SuperJSON.serialize(input));
      return SuperJSON.deserialize(data);
    });
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  return {
    auth: createAuthService(auth),
    database: createFirestoreDatabase(firestore),
    callFunction: createCallFunction(functions),
  };
}
