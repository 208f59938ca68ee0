import { AppError } from "@tarang/domain/common";
import { isEqual, mapValues, orderBy } from "es-toolkit";

const OPERATORS = {
  "==": isEqual,
  "!=": (actual, value) => !isEqual(actual, value),
  "<": (actual, value) => actual !== null && actual < value,
  "<=": (actual, value) => actual !== null && actual <= value,
  ">": (actual, value) => actual !== null && actual > value,
  ">=": (actual, value) => actual !== null && actual >= value,
  in: (actual, values) => values.includes(actual),
  "array-contains": (actual, value) => actual.includes(value),
};

function resolveSentinel(value, previousValue) {
  if (value?._methodName === "serverTimestamp") return new Date();
  return value?._methodName === "increment" ? previousValue + value._operand : value;
}

/** The app's `Database`, in memory. It has no rules: tests/rules covers those. */
export class MemoryDatabase {
  collections = {};
  /** Each has its `collectionName`, and `fail(error)`, which ends it as Firestore does. */
  listeners = new Set();
  idCount = 0;
  /** While set, every read, listener and write fails with it. */
  error = null;

  /** Stores entities as the server would, and notifies the listeners. */
  save(collection, ...entities) {
    for (const entity of entities) (this.collections[collection.name] ??= {})[entity.id] = entity;
    this.notifyListeners();
  }

  setError(error) {
    this.error = error;
    this.notifyListeners();
  }

  notifyListeners() {
    for (const listener of [...this.listeners]) listener.notify();
  }

  readDocument(collection, id) {
    if (this.error) throw this.error;
    return this.collections[collection.name]?.[id] ?? null;
  }

  readList({ collection, where = [], orderBy: orders = [], limit = Infinity }, afterId?) {
    if (this.error) throw this.error;
    const matches = Object.values<object>(this.collections[collection.name] ?? {}).filter(
      (entity) =>
        where.every(([field, operator, value]) => OPERATORS[operator](entity[field], value)),
    );
    const sorted = orderBy(
      matches,
      orders.map(([field]) => field),
      orders.map(([, direction]) => direction),
    );
    const startIndex = sorted.findIndex((entity) => entity.id === afterId) + 1;
    return sorted.slice(startIndex, startIndex + limit);
  }

  watch(collection, read, { onData, onError }) {
    const unsubscribe = () => this.listeners.delete(listener);
    const listener = {
      collectionName: collection.name,
      notify: () => (this.error ? listener.fail(this.error) : onData(read())),
      fail(error) {
        unsubscribe();
        onError(error);
      },
    };
    this.listeners.add(listener);
    listener.notify();
    return unsubscribe;
  }

  /** The next commit is stored but fails. As in the rules, its document cannot be created again. */
  dropNextCommitResponse() {
    const { commit } = this;
    this.commit = jest
      .fn(async (write, ...otherWrites) => {
        const isStored = this.collections[write.collectionName]?.[write.id] !== undefined;
        if (write.operation === "set" && isStored) throw new AppError("forbidden");
        await commit(write, ...otherWrites);
      })
      .mockImplementationOnce(async (...writes) => {
        await commit(...writes);
        throw new AppError("unreachable");
      });
  }

  createId = () => `id${++this.idCount}`;
  getDocument = async (collection, id) => this.readDocument(collection, id);
  getList = async (query, afterId) => this.readList(query, afterId);
  getCount = async (query) => this.readList(query).length;
  watchDocument = (collection, id, observer) =>
    this.watch(collection, () => this.readDocument(collection, id), observer);
  watchList = (query, observer) =>
    this.watch(query.collection, () => this.readList(query), observer);
  reconnect = async () => {};

  commit = async (...writes) => {
    if (this.error) throw this.error;
    for (const { operation, collectionName, id, fields } of writes) {
      const documents = (this.collections[collectionName] ??= {});
      const previous = operation === "update" ? documents[id] : {};
      const resolveField = (value, name) => resolveSentinel(value, previous?.[name]);
      if (operation === "delete") delete documents[id];
      else documents[id] = { ...previous, ...mapValues(fields, resolveField), id };
    }
    this.notifyListeners();
  };
}
