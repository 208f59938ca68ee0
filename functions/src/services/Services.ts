import type { CallProvider } from "./CallProvider";
import type { EmailSender } from "./EmailSender";
import type { FileStorage } from "./FileStorage";
import type { PaymentGateway } from "./PaymentGateway";
import type { PushSender } from "./PushSender";
import type { SmsSender } from "./SmsSender";

/** An optional service is absent until the operator adds a provider for it. */
export interface Services {
  emailSender: EmailSender;
  fileStorage: FileStorage;
  smsSender?: SmsSender;
  pushSender?: PushSender;
  paymentGateway?: PaymentGateway;
  callProvider?: CallProvider;
}
