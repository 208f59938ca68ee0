import { orderBy } from "es-toolkit";
import { Router } from "express";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { findUserIdByContact } from "../../functions/src/auth/contacts";
import type { FakeServices } from "../fakeServices";
import type { SentMessage } from "../panel/SentMessage";
import { DEMO_ACCOUNTS } from "../seed/demoAccounts";
import { PROJECT_ID } from "../settings";

const MAX_MESSAGE_COUNT = 12;

function listSentMessages({ smsSender, emailSender, pushSender }: FakeServices): SentMessage[] {
  const toMessage = (channel: SentMessage["channel"], to: string, text: string, sentAt: Date) => ({
    channel,
    to,
    text,
    sentAtMs: sentAt.getTime(),
  });
  const messages = [
    ...smsSender.sent.map(({ to, text, sentAt }) => toMessage("SMS", to, text, sentAt)),
    ...emailSender.sent.map(({ to, text, sentAt }) => toMessage("E-mail", to, text.trim(), sentAt)),
    ...pushSender.sent.map(({ token, title, body, sentAt }) =>
      toMessage("Push", token, `${title}: ${body}`, sentAt),
    ),
  ];
  return orderBy(messages, ["sentAtMs"], ["desc"]);
}

/** What the dev panel shows and does. */
export function createPanelRoutes(fakes: FakeServices): Router {
  const app = initializeApp({ projectId: PROJECT_ID });
  return Router()
    .get("/messages", ({ query }, response) => {
      const messages = listSentMessages(fakes).filter(({ to }) => !query.to || to === query.to);
      response.json(messages.slice(0, MAX_MESSAGE_COUNT));
    })
    .post("/tokens/:role", async ({ params }, response) => {
      const account = Object.values(DEMO_ACCOUNTS).find(({ role }) => role === params.role);
      const userId =
        account && (await findUserIdByContact({ firestore: getFirestore(app) }, account.contact));
      if (!userId) return void response.status(404).send(`No seeded ${params.role} exists`);
      response.send(await getAuth(app).createCustomToken(userId));
    });
}
