import { FakeSmsSender } from "../../../dev/FakeSmsSender";
import { describeSmsSenderContract } from "../../contracts/smsSender";

describeSmsSenderContract(() => {
  const sender = new FakeSmsSender();
  return { sender, listDelivered: async () => sender.sent };
});
