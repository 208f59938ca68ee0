import { AppError, FUNCTIONS_REGION } from "@tarang/domain/common";
import { once, upperFirst } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import { HttpsError, onCall, onRequest, type Request } from "firebase-functions/https";
import { setGlobalOptions, type GlobalOptions } from "firebase-functions/options";
import { onSchedule } from "firebase-functions/scheduler";
import SuperJSON, { type SuperJSONResult } from "superjson";
import type { Callable, Context, Endpoint } from "./core";
import { callables, endpoints, jobs, runTriggers, triggerCollections } from "./features";

interface FunctionsSettings {
  /** Called on the first request, because secrets are not readable at deployment. */
  createDependencies: (
    firebase: Pick<Context, "firestore" | "auth">,
  ) => Pick<Context, "services" | "signingSecret" | "functionsUrl">;
  secrets?: GlobalOptions["secrets"];
}

type GetContext = () => Context;

/** Google's front end appends the client's address; earlier entries come from the client. */
function getClientAddress(request: Request): string {
  return request.get("x-forwarded-for")?.split(",").at(-1)?.trim() ?? request.ip ?? "unknown";
}

function createCallableFunction(callable: Callable, getContext: GetContext) {
  return onCall<SuperJSONResult>(async ({ auth, data, rawRequest }) => {
    const origin = { userId: auth?.uid ?? null, ipAddress: getClientAddress(rawRequest) };
    try {
      const input = SuperJSON.deserialize(data);
      return SuperJSON.serialize(await callable.run({ ...getContext(), ...origin }, input));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const details = { code: error.code, values: error.values };
      throw new HttpsError("failed-precondition", error.message, details);
    }
  });
}

function createEndpointFunction(endpoint: Endpoint, getContext: GetContext) {
  return onRequest(endpoint.options ?? {}, async (request, response) => {
    const { method, query, headers } = request;
    // rawBody is undefined on a request without a body, although its type says otherwise.
    const body = (request.rawBody as Buffer | undefined) ?? Buffer.alloc(0);
    const result = await endpoint.handle(getContext(), { method, query, headers, body });
    response.status(result.status).set(result.headers).send(result.body);
  });
}

function createTriggerFunction(collectionName: string, getContext: GetContext) {
  const document = `${collectionName}/{id}` as const;
  return onDocumentWritten({ document, retry: true, timeoutSeconds: 540 }, ({ params, data }) =>
    runTriggers(getContext(), collectionName, {
      id: params.id,
      before: data?.before.data() ?? null,
      after: data?.after.data() ?? null,
    }),
  );
}

/** Each job is a function of its own, so that one that times out delays no other. */
function createJobFunction(job: (context: Context) => Promise<void>, getContext: GetContext) {
  const options = {
    schedule: "every 1 minutes",
    timeoutSeconds: 540,
    maxInstances: 1,
    concurrency: 1,
  };
  return onSchedule(options, () => job(getContext()));
}

/** Builds every deployed function, by name, around the services that an entry point hands in. */
export function createFunctions({ createDependencies, secrets = [] }: FunctionsSettings) {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10, memory: "512MiB", secrets });
  const getContext = once((): Context => {
    const app = initializeApp();
    const firebase = { firestore: getFirestore(app), auth: getAuth(app) };
    return { ...firebase, ...createDependencies(firebase), getNow: () => new Date() };
  });

  const functions: Record<string, unknown> = {};
  for (const [name, job] of Object.entries(jobs)) {
    functions[`${name}Job`] = createJobFunction(job, getContext);
  }
  for (const callable of callables) {
    functions[callable.contract.name] = createCallableFunction(callable, getContext);
  }
  for (const [name, endpoint] of Object.entries(endpoints)) {
    functions[name] = createEndpointFunction(endpoint, getContext);
  }
  for (const name of triggerCollections) {
    functions[`on${upperFirst(name)}Written`] = createTriggerFunction(name, getContext);
  }
  return functions;
}
