export { CodeEntry } from "./components/CodeEntry";
export { ContactField, useContactForm } from "./components/ContactField";
export { InvitedContactRow } from "./components/InvitedContactRow";
export { WardSwitcher } from "./components/WardSwitcher";
export {
  AccountContext,
  useAccount,
  useAuthorName,
  useUpdateUser,
  useUser,
  type Account,
} from "./hooks/account";
export { useAccountSync } from "./hooks/accountSync";
export { useCapabilities } from "./hooks/capabilities";
export { useWardLinks, useWardName } from "./hooks/parentLinks";
export { selectedWardStore, useSelectedWard } from "./hooks/selectedWard";
export { useRequestCode } from "./hooks/signIn";
