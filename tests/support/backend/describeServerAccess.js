import { fileRecords, getFileUrlContract } from "@tarang/domain/files";
import { ACTOR_NAMES, ACTORS } from "../actors";
import { getRejectionCode } from "./setUpBackend";

const REFUSAL_CODES = ["unauthenticated", "forbidden", "notEnrolled", "notFound"];

/** Makes each call, and asks for each file, as every actor, and compares who gets through. */
export function describeServerAccess(backend, { callables, files = [] }) {
  async function listAllowedActors(contract, arrange) {
    const allowedActors = [];
    let input = await arrange(backend);
    for (const actorName of ACTOR_NAMES) {
      const code = await getRejectionCode(backend.call(contract, ACTORS[actorName], input));
      if (code === "invalidInput")
        throw new Error(`The row of ${contract.name} has an invalid input`);
      if (REFUSAL_CODES.includes(code)) continue;
      allowedActors.push(actorName);
      await backend.reset();
      input = await arrange(backend);
    }
    return allowedActors.sort();
  }

  for (const { contract, arrange, allowed } of callables) {
    test(`${contract.name} is allowed for ${allowed.join(", ")}`, async () => {
      expect(await listAllowedActors(contract, arrange)).toEqual([...allowed].sort());
    });
  }

  for (const { kind, title = "", owner, arrange, allowed } of files) {
    test(`a ${kind} file ${title} is readable by ${allowed.join(", ")}`, async () => {
      async function arrangeFile() {
        const record = {
          id: "file1",
          ownerId: owner.id,
          kind,
          mime: "image/jpeg",
          sizeBytes: 1000,
          createdAt: new Date(),
        };
        await backend.save(fileRecords, record);
        await arrange(backend, record.id);
        return { fileKey: record.id };
      }

      expect(await listAllowedActors(getFileUrlContract, arrangeFile)).toEqual([...allowed].sort());
    });
  }
}
