import type * as en from "../en/chat";

export const chat: typeof en.chat = {
  newChat: "नई चैट",
  messageContact: "{{name}} को संदेश भेजें",
  relation: { parent: "{{name}} के अभिभावक", teacher: "{{name}} के शिक्षक", none: "अब जुड़े नहीं हैं" },
  list: {
    emptyTitle: "अभी कोई चैट नहीं",
    parent: {
      message: "शिक्षक से पूछें कि बच्चे की पढ़ाई कैसी चल रही है। चैट सिर्फ़ आप दोनों को दिखती है।",
      action: "शिक्षक को संदेश भेजें",
    },
    teacher: {
      message: "अभिभावकों के संदेश यहाँ दिखेंगे। आप ख़ुद भी बात शुरू कर सकते हैं।",
      action: "अभिभावक को संदेश भेजें",
    },
  },
  preview: { own: "आप: {{text}}", photo: "फ़ोटो", waiting: "भेजना बाकी है", failed: "एक संदेश नहीं गया" },
  room: {
    composer: "संदेश",
    emptyTitle: "बातचीत शुरू करें",
    emptyMessage: "ये संदेश सिर्फ़ आप और {{name}} देख सकते हैं।",
    closed: {
      parent: "इन शिक्षक को संदेश भेजने के लिए बच्चे को फिर से जोड़ें।",
      teacher: "ये अभिभावक अब आपके किसी छात्र से नहीं जुड़े हैं।",
    },
  },
  picker: {
    search: "छात्र खोजें",
    parentsOf: "{{name}} के अभिभावक",
    teachersOf: "{{name}} के शिक्षक",
    emptyTitle: "यहाँ कोई छात्र नहीं है",
    emptyMessage: "छात्रों के बैच में आने पर आप उनके अभिभावकों को संदेश भेज सकेंगे।",
  },
  noContacts: {
    parent: {
      title: "अभी कोई अभिभावक नहीं जुड़ा है",
      message: "छात्र से कहें कि प्रोफ़ाइल से अपना लिंक कोड भेजे।",
    },
    teacher: { title: "अभी कोई शिक्षक नहीं", message: "बच्चे के बैच में आने पर शिक्षक यहाँ दिखेंगे।" },
  },
  noWard: { title: "पहले बच्चे को जोड़ें", message: "फिर आप उनके शिक्षकों को संदेश भेज सकेंगे।" },
};
