import { leaderboardEntries } from "@tarang/domain/student-performance";
import { collection, getDocsFromServer, query, where } from "firebase/firestore";
import { access } from "../access/student-performance";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { STUDENT } from "../support/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

test("a student cannot list a leaderboard without naming their batch", async () => {
  const entries = collection(rules.connectAs(STUDENT), leaderboardEntries.name);

  const request = getDocsFromServer(query(entries, where("boardId", "==", "test1")));

  expect(await isAllowed(request)).toBe(false);
});
