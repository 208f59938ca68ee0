import { FakePush } from "../../../dev/FakePush";
import { describePushSenderContract } from "../../contracts/pushSender";

describePushSenderContract(() => {
  const fake = new FakePush();
  return {
    sender: fake,
    registerPhone: () => crypto.randomUUID(),
    unregisterPhone: (token) => fake.revokeToken(token),
    listReceived: (token) => fake.takeQueuedMessages(token),
  };
});
