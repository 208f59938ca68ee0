import { addDuration } from "@tarang/domain/common";
import { getLinkCodeContract, linkWardContract } from "@tarang/domain/parents";
import type { SeedStep } from "./demoClass";

/** The demo parent has two wards, so that the ward switcher has something to switch to. */
export const seedParentLinks: SeedStep = async (driver, demo) => {
  const siblings = demo.classmates.filter(({ name }) => name.startsWith("Arjun"));
  for (const [index, ward] of [demo.student, ...siblings].entries()) {
    driver.now = addDuration(demo.startedAt, { hours: index + 1 });
    const { code } = await driver.call(getLinkCodeContract, ward, {});
    await driver.call(linkWardContract, demo.parent, { code });
  }
};
