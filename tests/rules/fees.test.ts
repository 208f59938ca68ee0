import { parentLinks } from "@tarang/domain/auth";
import { feeDues } from "@tarang/domain/fees";
import { doc, getDocFromServer, updateDoc } from "firebase/firestore";
import { access } from "../access/fees";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { buildParentLink, PARENT, STUDENT, TEACHER } from "../support/factories";
import { buildDue } from "../support/fees/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

test.each([STUDENT, PARENT, TEACHER])("a $role cannot mark a due as paid", async (user) => {
  const due = await rules.backend.save(feeDues, buildDue());

  expect(
    await isAllowed(
      updateDoc(doc(rules.connectAs(user), feeDues.name, due.id), { status: "paid" }),
    ),
  ).toBe(false);
});

test("a parent loses sight of a due on unlinking", async () => {
  const due = await rules.backend.save(feeDues, buildDue());

  await rules.backend.context.firestore.doc(`${parentLinks.name}/${buildParentLink().id}`).delete();

  expect(
    await isAllowed(getDocFromServer(doc(rules.connectAs(PARENT), feeDues.name, due.id))),
  ).toBe(false);
});
