import { createFunctions } from "../../functions/src/createFunctions";
import { connectRemoteServices } from "../remoteServices";
import { getFunctionsUrl, SIGNING_SECRET } from "../settings";

export default createFunctions({
  createDependencies: () => ({
    services: connectRemoteServices(),
    signingSecret: SIGNING_SECRET,
    functionsUrl: getFunctionsUrl(process.env.DEV_PUBLIC_HOST),
  }),
});
