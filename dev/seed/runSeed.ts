import { BackendDriver } from "../BackendDriver";
import { connectRemoteServices } from "../remoteServices";
import { PROJECT_ID } from "../settings";
import { seedDemoClass } from "./demoClass";
import { ALL_SEED_STEPS } from "./steps";

const driver = new BackendDriver(PROJECT_ID, connectRemoteServices());
void seedDemoClass(driver, ALL_SEED_STEPS, { hasDemoContacts: true });
