import type { Material } from "@tarang/domain/material";
import type { NoticeText } from "@tarang/domain/notifications";

export function describeNewMaterial({ title, chapter }: Material, fileCount: number): NoticeText {
  if (fileCount > 1) {
    return {
      en: { title: `${fileCount} new files to study`, body: chapter },
      hi: { title: `पढ़ने के लिए ${fileCount} नई फ़ाइलें`, body: chapter },
    };
  }
  return {
    en: { title: `New material: ${title}`, body: chapter },
    hi: { title: `नई सामग्री: ${title}`, body: chapter },
  };
}

export function describeReplacedMaterial({ title, chapter }: Material): NoticeText {
  return {
    en: { title: `Updated material: ${title}`, body: chapter },
    hi: { title: `सामग्री अपडेट हुई: ${title}`, body: chapter },
  };
}
