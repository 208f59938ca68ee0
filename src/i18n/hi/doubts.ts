import type * as en from "../en/doubts";

export const doubts: typeof en.doubts = {
  title: "डाउट",
  ask: "डाउट पूछें",
  all: "सभी",
  photoCount_one: "फ़ोटो",
  photoCount_other: "{{count}} फ़ोटो",
  testQuestion: "टेस्ट का प्रश्न",
  status: {
    open: "इंतज़ार में",
    answered: "जवाब मिला",
    resolved: "हल हो गया",
    followUp: "आगे का सवाल",
  },
  list: {
    emptyTitle: "किसी सवाल में अटके हैं?",
    emptyMessage: "उसकी फ़ोटो भेजें। शिक्षक यहीं जवाब देंगे।",
    noMatchTitle: "यहाँ कोई डाउट नहीं",
    noMatchMessage: "इस फ़िल्टर में कोई डाउट नहीं है।",
    showAll: "सभी दिखाएँ",
    noBatchTitle: "डाउट पूछने के लिए बैच से जुड़ें",
    noBatchMessage: "आपके बैच के शिक्षक यहाँ आपके डाउट का जवाब देते हैं।",
    browseCourses: "कोर्स देखें",
  },
  form: {
    photosLabel: "सवाल की फ़ोटो",
    workingLabel: "आपके हल की फ़ोटो (वैकल्पिक)",
    textLabel: "आपका सवाल",
    textPlaceholder: "आपने क्या कोशिश की और कहाँ अटके?",
    textHint: "फ़ोटो जोड़ने पर लिखना ज़रूरी नहीं।",
    send: "शिक्षक को भेजें",
  },
  thread: {
    reply: "जवाब लिखें",
    resolve: "हल हो गया",
    reopen: "फिर से खोलें",
    resolved: "हल हुआ मान लिया",
    reopened: "फिर से खोल दिया",
    waiting: "शिक्षक का जवाब अभी नहीं आया। आते ही हम बताएँगे।",
    drawOnPhoto: "फ़ोटो पर लिखें",
    drawOnNumberedPhoto: "फ़ोटो {{number}} पर लिखें",
    closed: "आप अब इस बैच में नहीं हैं, इसलिए जवाब नहीं भेज सकते।",
    deleteTitle: "यह डाउट हटाएँ?",
    deleteMessage: "इसके जवाब भी हट जाएँगे। इसे वापस नहीं लाया जा सकता।",
    deleted: "डाउट हटा दिया गया",
  },
  inbox: {
    open: "जवाब बाकी",
    answered: "जवाब दिया",
    resolved: "हल हो गए",
    batch: "बैच",
    allBatches: "सभी बैच",
    allChapters: "सभी अध्याय",
    emptyTitle: "अभी कोई डाउट नहीं",
    emptyMessage: "छात्र के पूछते ही डाउट यहाँ दिखेगा।",
  },
};

export const doubtsErrors: typeof en.doubtsErrors = {
  doubtTooShort: "फ़ोटो जोड़ें या कम से कम 10 अक्षर लिखें।",
};
