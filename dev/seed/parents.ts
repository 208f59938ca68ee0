import { getLinkCodeContract, linkWardContract } from "@tarang/domain/parents";
import type { SeedStep } from "./demoClass";

/** The demo parent has two wards, so that the ward switcher has something to switch to. */
export const seedParentLinks: SeedStep = async (driver, demo) => {
  const sibling = demo.classmates.filter(({ name }) => name.startsWith("Arjun"));
  for (const [index, ward] of [demo.student, ...sibling].entries()) {
    driver.now = new Date(demo.startedAt.getTime() + (index + 1) * 3_600_000);
    const { code } = await driver.call(getLinkCodeContract, ward, {});
    await driver.call(linkWardContract, demo.parent, { code });
  }
};
