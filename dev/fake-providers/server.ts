import cors from "cors";
import express from "express";
import { createFakeServices } from "../fakeServices";
import { getFunctionsUrl, getProvidersUrl, LOOPBACK_HOST, PORTS } from "../settings";
import { createCallRoutes } from "./callRoutes";
import { createFaultRoutes } from "./faultRoutes";
import { createFileRoutes } from "./fileRoutes";
import { createPanelRoutes } from "./panelRoutes";
import { createPaymentRoutes } from "./paymentRoutes";
import { createPushRoutes } from "./pushRoutes";
import { createServiceRoutes } from "./serviceRoutes";
import { startSmtpInbox } from "./smtpInbox";

const fakes = createFakeServices({
  dataDirectory: `${process.env.DEV_DATA_DIRECTORY ?? ".dev-data"}/providers`,
  providersUrl: getProvidersUrl(process.env.DEV_PUBLIC_HOST),
  functionsUrl: getFunctionsUrl(),
});

startSmtpInbox(fakes.emailSender);

// A provider's own pages are served under its service name, which is also its fault switch.
express()
  .use(cors())
  .use(createFaultRoutes())
  .use(createServiceRoutes(fakes))
  .use("/panel", createPanelRoutes(fakes))
  .use("/pushSender", createPushRoutes(fakes.pushSender))
  .use("/fileStorage", createFileRoutes(fakes.fileStorage))
  .use("/paymentGateway", createPaymentRoutes(fakes.paymentGateway))
  .use("/callProvider", createCallRoutes(fakes.callProvider))
  .listen(PORTS.providers, process.env.DEV_BIND_HOST ?? LOOPBACK_HOST);
