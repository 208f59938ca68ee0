import { defineSecret } from "firebase-functions/params";
import { createFunctions } from "./createFunctions";
import { createFirestoreFileStorage } from "./services/firestoreFileStorage";
import { createSmtpEmailSender } from "./services/smtpEmailSender";
import { parseSettings } from "./settings";

export default createFunctions({
  secrets: [defineSecret("SIGNING_SECRET"), defineSecret("SMTP_URL")],
  createDependencies({ firestore }) {
    const settings = parseSettings(process.env);
    return {
      signingSecret: settings.SIGNING_SECRET,
      functionsUrl: settings.FUNCTIONS_URL,
      services: {
        emailSender: createSmtpEmailSender({ url: settings.SMTP_URL, from: settings.EMAIL_FROM }),
        fileStorage: createFirestoreFileStorage({
          firestore,
          functionsUrl: settings.FUNCTIONS_URL,
          signingSecret: settings.SIGNING_SECRET,
        }),
      },
    };
  },
});
