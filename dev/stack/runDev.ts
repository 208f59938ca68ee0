import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { context } from "esbuild";
import { getBundleOptions } from "../../scripts/functionsBundle";
import { LOOPBACK_HOST, PORTS, PREVIEW_URL } from "../settings";
import { hasSavedData, startBackend } from "./backend";
import { checkPrerequisites, SetupError } from "./prerequisites";
import { ProcessGroup, runUntilInterrupted } from "./ProcessGroup";

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  if (!lan) throw new SetupError("--lan needs a network connection, and this computer has none.");
  return lan.address;
}

let group: ProcessGroup | undefined;

async function runDev(): Promise<never> {
  const isLan = parseArgs({ options: { lan: { type: "boolean" } } }).values.lan === true;
  const publicHost = isLan ? findLanAddress() : LOOPBACK_HOST;
  const bindHost = isLan ? "0.0.0.0" : LOOPBACK_HOST;
  await checkPrerequisites(PORTS);

  group = new ProcessGroup(".dev-data", {
    DEV_BIND_HOST: bindHost,
    DEV_PUBLIC_HOST: publicHost,
    EXPO_PUBLIC_DEV_HOST: publicHost,
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  });
  console.log("Starting the emulators…");
  await group.run(["tsx", "scripts/buildFirestoreConfig.ts"]);
  const functionsBuild = await context(
    getBundleOptions("dev/functions/index.ts", "dev/functions/build"),
  );
  await functionsBuild.rebuild();
  await functionsBuild.watch();

  const hostFlag = isLan ? "--lan" : "--localhost";
  for (const [name, targetFlag] of [
    ["phone", "--dev-client"],
    ["preview", "--web"],
  ] as const) {
    group.start(name, [
      "expo",
      "start",
      `dev/${name}`,
      targetFlag,
      hostFlag,
      "--port",
      `${PORTS[name]}`,
    ]);
  }
  await startBackend(group, { functionsSource: "dev/functions", bindHost, isPersistent: true });
  if (!hasSavedData(group)) {
    console.log("Seeding the demo class…");
    await group.run(["tsx", "dev/seed/runSeed.ts"]);
  }
  group.start("jobs", ["tsx", "watch", "dev/stack/runJobs.ts"]);
  await group.waitForUrl("phone", `http://${LOOPBACK_HOST}:${PORTS.phone}/status`);
  await group.waitForUrl("preview", `${PREVIEW_URL}/status`);

  console.log(`
Tarang is running. Ctrl-C stops it and saves the data.
  Browser preview     ${PREVIEW_URL}
  Development build   http://${publicHost}:${PORTS.phone}
  Logs                ${group.dataDirectory}/logs`);
  return new Promise(() => undefined);
}

runUntilInterrupted(runDev, async () => group?.stop());
