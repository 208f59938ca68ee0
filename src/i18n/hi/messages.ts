import type * as en from "../en/messages";

export const messages: typeof en.messages = {
  send: "भेजें",
  sending: "भेजा जा रहा है…",
  waitingForConnection: "ऑनलाइन होने पर भेजा जाएगा",
  sentAt: "{{time}} पर भेजा गया",
  notSent: "नहीं भेजा जा सका। {{reason}}",
  photo: "फ़ोटो {{number}}",
  deleted: "यह संदेश मिटा दिया गया",
  actions: {
    title: "संदेश",
    open: "{{time}} के आपके संदेश के विकल्प",
    openReceived: "{{time}} के संदेश के विकल्प",
    copy: "टेक्स्ट कॉपी करें",
    copied: "टेक्स्ट कॉपी हो गया",
    delete: "सबके लिए मिटाएँ",
    deleteTitle: "यह संदेश मिटाएँ?",
    deleteMessage: "दूसरे व्यक्ति को दिखेगा कि एक संदेश मिटाया गया। इसे वापस नहीं लाया जा सकता।",
  },
  drawing: {
    title: "फ़ोटो पर लिखें",
    canvas: "लिखने के लिए फ़ोटो",
    hint: "एक उँगली से लिखें। दो उँगलियों से ज़ूम करें और खिसकाएँ।",
    pen: "पेन का रंग",
    colors: { red: "लाल", blue: "नीला", green: "हरा", black: "काला" },
    zoomIn: "बड़ा करें",
    zoomOut: "छोटा करें",
    discardQuestion: "लगाए गए निशान हटा दें?",
  },
};
