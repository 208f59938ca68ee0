import { phoneDocumentStore } from "./phoneDocumentStore";

test("a rewritten document reads as its latest text", async () => {
  await phoneDocumentStore.write("paper", "first");
  await phoneDocumentStore.write("paper", "second");

  expect(await phoneDocumentStore.read("paper")).toBe("second");
});

test("a cleared store holds no document", async () => {
  await phoneDocumentStore.write("paper", "text");

  await phoneDocumentStore.clear();

  expect(await phoneDocumentStore.read("paper")).toBeNull();
});
