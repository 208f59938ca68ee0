import { z } from "zod";

const settingsSchema = z.object({
  SIGNING_SECRET: z.string("not set").min(32, "shorter than 32 characters"),
  SMTP_URL: z.string("not set").refine(isEncryptedUrl("smtps:"), "not an smtps:// URL"),
  EMAIL_FROM: z.string("not set").includes("@", "not an e-mail address"),
  FUNCTIONS_URL: z.string("not set").refine(isEncryptedUrl("https:"), "not an https:// URL"),
});

/** Traffic to the loopback address stays on the machine, so it alone may be unencrypted. */
function isEncryptedUrl(protocol: string) {
  return (text: string) => {
    const url = URL.canParse(text) ? new URL(text) : null;
    return url?.protocol === protocol || url?.hostname === "127.0.0.1";
  };
}

/** Throws an error that names each missing or invalid variable, and quotes no value. */
export function parseSettings(environment: Record<string, string | undefined>) {
  const { data, error } = settingsSchema.safeParse(environment);
  if (error) throw new Error(`Invalid functions configuration:\n${z.prettifyError(error)}`);
  return data;
}
