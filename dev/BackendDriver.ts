import type { Collection, Contract, Entity } from "@tarang/domain/common";
import { isMatch } from "es-toolkit/compat";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { z } from "zod";
import {
  getCollection,
  getDocument,
  listDocuments,
  writeInBatches,
  type Context,
} from "../functions/src/core";
import { callables, jobs, runTriggers } from "../functions/src/features";
import type { Services } from "../functions/src/services/Services";
import { EMULATOR_ENVIRONMENT, getFunctionsUrl, LOOPBACK_HOST, SIGNING_SECRET } from "./settings";

/** Runs the real handlers in this process, against the emulators. Seeds, tests and benchmarks use it. */
export class BackendDriver<S extends Services = Services> {
  readonly context: Context;
  /** The handlers' clock. Null follows the real time. */
  now: Date | null = null;

  constructor(
    readonly projectId: string,
    readonly services: S,
  ) {
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    const app = initializeApp({ projectId }, crypto.randomUUID());
    this.context = {
      firestore: getFirestore(app),
      auth: getAuth(app),
      services,
      signingSecret: SIGNING_SECRET,
      functionsUrl: getFunctionsUrl(process.env.DEV_PUBLIC_HOST),
      getNow: () => this.now ?? new Date(),
    };
  }

  /** Calls a callable as `caller`, through the same checks as a request. */
  async call<Input extends z.ZodType, Output>(
    contract: Contract<Input, Output>,
    caller: Entity | null,
    input: z.input<Input>,
  ): Promise<Output> {
    const callable = callables.find((candidate) => candidate.contract.name === contract.name);
    if (!callable) throw new Error(`No feature implements the contract ${contract.name}`);
    const origin = { userId: caller?.id ?? null, ipAddress: LOOPBACK_HOST };
    return (await callable.run({ ...this.context, ...origin }, input)) as Output;
  }

  async runJob(name: string): Promise<void> {
    const job = jobs[name];
    if (!job) throw new Error(`No feature has a job named ${name}`);
    await job(this.context);
  }

  /** Runs the triggers of one write. The Functions emulator does so only for the dev project. */
  runTriggers<T extends Entity>(collection: Collection<T>, before: T | null, after: T | null) {
    const id = (after ?? before)?.id ?? "";
    return runTriggers(this.context, collection.name, { id, before, after });
  }

  createId(): string {
    return this.context.firestore.collection("ids").doc().id;
  }

  /** Writes a document directly, as its owner's app or an earlier handler would have. */
  async save<T extends Entity>(collection: Collection<T>, entity: T): Promise<T> {
    await this.saveAll(collection, [entity]);
    return entity;
  }

  saveAll<T extends Entity>(collection: Collection<T>, entities: T[]): Promise<void> {
    const reference = getCollection(this.context, collection);
    return writeInBatches(this.context, entities, (batch, entity) =>
      batch.set(reference.doc(entity.id), entity),
    );
  }

  get<T extends Entity>(collection: Collection<T>, id: string): Promise<T | null> {
    return getDocument(this.context, collection, id);
  }

  /** Lists the documents whose fields equal those of `filter`. */
  async list<T extends Entity>(collection: Collection<T>, filter: Partial<T> = {}): Promise<T[]> {
    // Only one field is queried, so that a test adds nothing to the indexes that production needs.
    const [first] = Object.entries(filter);
    const all = getCollection(this.context, collection);
    const documents = await listDocuments(first ? all.where(first[0], "==", first[1]) : all);
    return documents.filter((document) => isMatch(document, filter));
  }
}
