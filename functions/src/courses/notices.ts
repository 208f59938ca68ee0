import { formatMoney } from "@tarang/domain/common";
import type { Course } from "@tarang/domain/courses";
import type { NoticeText } from "@tarang/domain/notifications";

export function createNewCourseText({ title, priceMinor }: Course): NoticeText {
  const price = formatMoney(priceMinor);
  return {
    en: {
      title: `New course: ${title}`,
      body: priceMinor === 0 ? "Enroll for free." : `Enroll for ${price}.`,
    },
    hi: {
      title: `नया कोर्स: ${title}`,
      body: priceMinor === 0 ? "मुफ़्त में दाखिला लें।" : `${price} में दाखिला लें।`,
    },
  };
}
