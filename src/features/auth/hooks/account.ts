import { users, type User } from "@tarang/domain/auth";
import { AppError, type Role } from "@tarang/domain/common";
import { useCountedCommit } from "../../../lib/countedCommit";
import { createRequiredContext } from "../../../lib/createRequiredContext";
import { useAction, useLiveDocument } from "../../../lib/query";
import { updateDocument, useServices, type Fields } from "../../../services";

export interface Account {
  userId: string;
  role: Role;
}

/** The signed-in account. It is known without the network. */
export const [AccountContext, useAccount] = createRequiredContext<Account>("AccountContext");

export function useUser() {
  return useLiveDocument(users, useAccount().userId);
}

/** The returned function throws `unreachable`, which is retried, until the account has loaded. */
export function useAuthorName(): () => string {
  const name = useUser().data?.name;
  return () => {
    if (name === undefined) throw new AppError("unreachable");
    return name;
  };
}

type UserPatch = Partial<
  Pick<Fields<User>, "name" | "language" | "pushTokens" | "mutedCategories">
>;

export function useUpdateUser() {
  const { database } = useServices();
  const { userId } = useAccount();
  const commitRename = useCountedCommit("rename");
  return useAction((patch: UserPatch) => {
    const write = updateDocument(users, userId, patch);
    return patch.name === undefined ? database.commit(write) : commitRename(userId, write);
  });
}
