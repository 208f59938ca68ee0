import type * as en from "../en/parents";

export const parents: typeof en.parents = {
  linkedOn: "{{date}} को जुड़े",
  code: {
    title: "आपका लिंक कोड",
    hint: "आपकी प्रगति देखने के लिए अभिभावक इसे तरंग में डालते हैं।",
    copy: "कॉपी करें",
    copied: "कोड कॉपी हो गया",
    shareMessage:
      "तरंग पर मेरी प्रगति देखें: अभिभावक के रूप में साइन इन करें, “बच्चे को जोड़ें” दबाएँ और {{code}} डालें",
  },
  regenerate: {
    action: "नया कोड लें",
    title: "कोड बदलें?",
    message: "पुराना कोड काम करना बंद कर देगा। जो अभिभावक जुड़े हैं, वे जुड़े रहेंगे।",
    confirm: "कोड बदलें",
    done: "आपको नया कोड मिल गया",
  },
  linked: {
    title: "अभिभावक",
    section: "जुड़े अभिभावक ({{limit}} में से {{linkedCount}})",
    emptyTitle: "अभी कोई नहीं जुड़ा है",
    emptyMessage: "अपना कोड माता-पिता या अभिभावक को भेजें।",
    privacy: "जुड़े अभिभावक आपके अंक, उपस्थिति, असाइनमेंट और फ़ीस देख सकते हैं, आपके डाउट नहीं।",
  },
  link: {
    title: "बच्चे को जोड़ें",
    codeLabel: "लिंक कोड",
    codeHint: "छह अक्षर और अंक।",
    stepsTitle: "कोड कहाँ मिलेगा",
    steps: {
      openProfile: "बच्चे के फ़ोन पर तरंग खोलें और प्रोफ़ाइल में जाएँ।",
      readCode: "“अभिभावक लिंक कोड” दबाएँ। बच्चा इसे आपको भेज भी सकता है।",
      enterCode: "वह कोड यहाँ डालें।",
    },
    action: "जोड़ें",
    done: "{{name}} को जोड़ दिया गया",
    wards: "आपके बच्चे",
  },
  unlink: {
    action: "हटाएँ",
    title: "{{name}} को हटाएँ?",
    messageForParent: "आपको उनके अंक, उपस्थिति और फ़ीस नहीं दिखेंगे। उनके कोड से आप फिर जुड़ सकते हैं।",
    messageForStudent: "उन्हें आपकी प्रगति नहीं दिखेगी। नया कोड भी ले लें, वरना वे इसी कोड से फिर जुड़ सकते हैं।",
    done: "{{name}} को हटा दिया गया",
  },
  home: {
    emptyTitle: "अपने बच्चे की प्रगति देखें",
    emptyMessage: "अंक, उपस्थिति और फ़ीस देखने और शिक्षक से बात करने के लिए बच्चे को जोड़ें।",
    notEnrolledTitle: "{{name}} अभी किसी बैच में नहीं हैं",
    notEnrolledMessage: "दाख़िले के बाद अंक, उपस्थिति और फ़ीस यहाँ दिखेंगे।",
    tasks: "आपके लिए",
    records: "क्लास और होमवर्क",
    attendance: "उपस्थिति",
    attendanceDetails: "{{sessionCount}} में से {{presentCount}} क्लास में उपस्थित",
    noClasses: "अभी कोई क्लास नहीं हुई",
    missedCount_one: "{{count}} छूटी",
    missedCount_other: "{{count}} छूटीं",
    assignments: "असाइनमेंट",
    assignmentDetails: "{{totalCount}} में से {{submittedCount}} जमा",
    noAssignments: "किसी चालू बैच में कोई नहीं",
  },
};

export const parentsErrors: typeof en.parentsErrors = {
  invalidLinkCodeFormat: "कोड के छह अक्षर और अंक डालें।",
  wrongLinkCode: "यह कोड सही नहीं है या बदल दिया गया है। बच्चे से नया कोड पूछें।",
  tooManyParents: "इस छात्र से पहले ही {{limit}} अभिभावक जुड़े हैं। पहले किसी एक को हटाना होगा।",
  tooManyWards: "आप ज़्यादा से ज़्यादा {{limit}} बच्चों को जोड़ सकते हैं।",
};
