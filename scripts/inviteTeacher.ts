import { parseArgs } from "node:util";
import { normalizeContact } from "@tarang/domain/auth";
import { getErrorCode } from "@tarang/domain/common";
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { createInvitation } from "../functions/src/auth";

const USAGE = "Usage: npm run invite-teacher -- --project <project-id> <phone-or-e-mail>";

async function inviteTeacher(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: "string" } },
    allowPositionals: true,
  });
  if (!values.project || positionals.length === 0) throw new Error(USAGE);
  const text = positionals.join(" ");
  const contact = normalizeContact(text);
  if (contact === null)
    throw new Error(`"${text}" is neither an Indian mobile number nor an e-mail address.`);

  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  await createInvitation({ firestore, getNow: () => new Date() }, contact);
  console.log(`Invited ${contact}. Signing in with it now creates a teacher account.`);
}

inviteTeacher().catch((error: Error) => {
  const isInUse = getErrorCode(error) === "contactInUse";
  console.error(
    isInUse ? "An account already uses this contact, and a role cannot change." : error.message,
  );
  process.exitCode = 1;
});
