import type { NoticeText } from "@tarang/domain/notifications";

export function describeNewLink(parentName: string): NoticeText {
  return {
    en: {
      title: `${parentName} is now linked to you`,
      body: "They can see your scores, attendance, assignments and fees. You can unlink them at any time.",
    },
    hi: {
      title: `${parentName} अब आपसे जुड़े हैं`,
      body: "वे आपके अंक, उपस्थिति, असाइनमेंट और फ़ीस देख सकते हैं। आप उन्हें कभी भी हटा सकते हैं।",
    },
  };
}
