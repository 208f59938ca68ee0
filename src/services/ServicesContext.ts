import { createRequiredContext } from "../lib/createRequiredContext";
import type { Services } from "./Services";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
