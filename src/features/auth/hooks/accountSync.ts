import { users } from "@tarang/domain/auth";
import { getErrorCode } from "@tarang/domain/common";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { reportError } from "../../../lib/reportError";
import { updateDocument, useServices } from "../../../services";
import { useAccount, useUser } from "./account";

/** Signs out an account that was deleted from another phone, and tells the server the language. */
export function useAccountSync(): void {
  const { auth, database } = useServices();
  const { userId } = useAccount();
  const { data: user, error } = useUser();
  const language = useTranslation().i18n.language === "hi" ? "hi" : "en";
  const isAccessEnded = getErrorCode(error) === "forbidden";
  const isUserLoaded = Boolean(user);

  useEffect(() => {
    if (isAccessEnded) auth.signOut().catch(reportError);
  }, [isAccessEnded, auth]);

  // The stored language is no dependency: two phones that differ would overwrite each other forever.
  const saveLanguage = useEffectEvent(() => {
    if (user?.language === language) return;
    database.commit(updateDocument(users, userId, { language })).catch(reportError);
  });
  useEffect(() => {
    if (isUserLoaded) saveLanguage();
  }, [isUserLoaded, language]);
}
